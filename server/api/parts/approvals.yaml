paths:
  /time-reports/{id}/approve:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: approveTimeReport
      summary: Approve a submitted report, which locks it and counts its hours as used
      description: |
        403 `own_report`; 409 `report_not_submitted`, `report_already_decided`, or `report_changed`
        when `version` is not the report's.
      tags: [approvals]
      x-access: [decide_reports]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [version]
              properties:
                version: { $ref: '#/components/schemas/DisplayedReportVersion' }
      responses:
        '200': { $ref: '#/components/responses/TimeReport' }
        default: { $ref: '#/components/responses/Problem' }
  /time-reports/{id}/reject:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: rejectTimeReport
      summary: Return a submitted report to its owner with a comment
      description: The errors are those of approving a report.
      tags: [approvals]
      x-access: [decide_reports]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [version, comment]
              properties:
                version: { $ref: '#/components/schemas/DisplayedReportVersion' }
                comment: { type: string, minLength: 1, maxLength: 5000 }
      responses:
        '200': { $ref: '#/components/responses/TimeReport' }
        default: { $ref: '#/components/responses/Problem' }
  /time-reports/{id}/non-working-days:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listReportNonWorkingDays
      summary: List the non-working days on which a report has entries
      tags: [approvals]
      x-access: employee
      responses:
        '200':
          description: At most seven days, by date.
          content:
            application/json:
              schema:
                type: object
                required: [days]
                properties:
                  days: { type: array, items: { $ref: '#/components/schemas/ReportNonWorkingDay' } }
        default: { $ref: '#/components/responses/Problem' }
  /approvals/bulk:
    post:
      operationId: approveTimeReports
      summary: Approve several reports in one transaction
      description: |
        Results are in the order of the request. A report that cannot be approved is skipped with
        the code of a single approval, `not_found`, `forbidden` or `report_has_warnings`.
      tags: [approvals]
      x-access: [decide_reports]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [reports]
              properties:
                reports:
                  type: array
                  minItems: 1
                  maxItems: 500
                  items: { $ref: '#/components/schemas/BulkApprovalItem' }
      responses:
        '200':
          description: One result per report.
          content:
            application/json:
              schema:
                type: object
                required: [results]
                properties:
                  results: { type: array, items: { $ref: '#/components/schemas/BulkApprovalResult' } }
        default: { $ref: '#/components/responses/Problem' }
  /approvals/waiting:
    get:
      operationId: listWaitingReports
      summary: List the submitted reports that the caller may decide
      description: |
        The caller's own people come first. Within each group, reports with warnings come first,
        then the oldest week, then the name.
      tags: [approvals]
      x-access: [decide_reports]
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WaitingReportPage' }
        default: { $ref: '#/components/responses/Problem' }
  /approvals/summary:
    get:
      operationId: getApprovalSummary
      summary: Count the caller's waiting reports, and name those without warnings
      tags: [approvals]
      x-access: [decide_reports]
      responses:
        '200':
          description: The summary.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ApprovalSummary' }
        default: { $ref: '#/components/responses/Problem' }
  /approvals/missing:
    get:
      operationId: listMissingReports
      summary: List who had a working day in a week and has not submitted it
      description: |
        Covers the active employees whose reports the caller may decide, own people first. A
        rejected report is missing until it is submitted again.
      tags: [approvals]
      x-access: [decide_reports]
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
        - name: weekStart
          in: query
          description: Any date of the week. Last week in the firm's time zone when absent.
          schema: { $ref: '#/components/schemas/Date' }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MissingReportPage' }
        default: { $ref: '#/components/responses/Problem' }
  /approvals/decided:
    get:
      operationId: listDecidedReports
      summary: List the approved and rejected reports of the people whom the caller may decide for
      description: Newest decision first. `search` matches the employee's name or number, or who decided.
      tags: [approvals]
      x-access: [decide_reports]
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Search'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TimeReportPage' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    DisplayedReportVersion:
      type: integer
      description: The `version` of the report that the approver saw.
      minimum: 0
      maximum: 2147483647
    BulkApprovalItem:
      type: object
      additionalProperties: false
      required: [id, version]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        version: { $ref: '#/components/schemas/DisplayedReportVersion' }
        requireNoWarnings:
          type: boolean
          description: Skips the report if it has a warning now. A late clock event can add one without changing `version`.
    BulkApprovalResult:
      type: object
      required: [id, status, code, employeeName, weekStart]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        status: { $ref: '#/components/schemas/BulkApprovalStatus' }
        code: { type: string, nullable: true, description: Why the report was skipped. }
        employeeName: { type: string, nullable: true, description: Null for `not_found`. }
        weekStart: { $ref: '#/components/schemas/NullableDate' }
    BulkApprovalStatus: { type: string, enum: [approved, skipped] }
    ReportWarning:
      type: string
      enum:
        - over_clocked
        - under_clocked
        - open_shift
        - non_working_day
        - corrected
        - outside_location
        - mock_location
        - no_location
        - clock_skew
    ReportNonWorkingDay:
      type: object
      required: [date, reason]
      properties:
        date: { $ref: '#/components/schemas/Date' }
        reason: { type: string, enum: [not_employed, holiday, outside_work_period, leave] }
    WaitingReport:
      type: object
      required:
        - id
        - employeeId
        - employeeName
        - weekStart
        - version
        - totalHours
        - isOwnPeople
        - warnings
        - overClockedHours
        - underClockedHours
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        employeeId: { $ref: '#/components/schemas/Uuid' }
        employeeName: { type: string }
        weekStart: { $ref: '#/components/schemas/Date' }
        version: { type: integer }
        totalHours: { $ref: '#/components/schemas/Hours' }
        isOwnPeople: { type: boolean, description: The caller is the employee's approver. }
        warnings: { type: array, items: { $ref: '#/components/schemas/ReportWarning' } }
        overClockedHours:
          type: number
          description: Entered minus clocked hours, summed over the days on which that exceeds 0.5 h.
          x-go-type: hours.Amount
        underClockedHours:
          type: number
          description: Clocked minus entered hours, summed over the days on which that exceeds 0.5 h.
          x-go-type: hours.Amount
    WaitingReportPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/WaitingReport' } }
        nextCursor: { type: string, nullable: true }
    ApprovalSummary:
      type: object
      required: [ownPeople, others]
      properties:
        ownPeople: { $ref: '#/components/schemas/ApprovalGroup' }
        others: { $ref: '#/components/schemas/ApprovalGroup' }
    ApprovalGroup:
      type: object
      required: [waitingCount, cleanReports, cleanHours]
      properties:
        waitingCount: { type: integer }
        cleanReports:
          type: array
          description: The first 500 reports without warnings, ready for `POST /approvals/bulk`.
          items: { $ref: '#/components/schemas/BulkApprovalItem' }
        cleanHours: { type: number, description: The total of `cleanReports`., x-go-type: hours.Amount }
    MissingReport:
      type: object
      required: [employeeId, employeeName, weekStart, isOwnPeople, reportId, isRejected, totalHours, targetHours]
      properties:
        employeeId: { $ref: '#/components/schemas/Uuid' }
        employeeName: { type: string }
        weekStart: { $ref: '#/components/schemas/Date' }
        isOwnPeople: { type: boolean }
        reportId: { $ref: '#/components/schemas/NullableUuid' }
        isRejected: { type: boolean }
        totalHours: { $ref: '#/components/schemas/Hours' }
        targetHours: { $ref: '#/components/schemas/Hours' }
    MissingReportPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/MissingReport' } }
        nextCursor: { type: string, nullable: true }
