paths:
  /time-entries:
    get:
      operationId: listTimeEntries
      summary: List the entries that the caller may read, oldest date first
      tags: [timesheet]
      x-access: employee
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - $ref: '#/components/parameters/EmployeeId'
        - $ref: '#/components/parameters/ProjectId'
        - { name: reportId, in: query, schema: { $ref: '#/components/schemas/Uuid' } }
        - { name: workDate, in: query, schema: { $ref: '#/components/schemas/Date' } }
        - { name: billable, in: query, schema: { type: boolean } }
      responses:
        '200':
          description: One page of entries.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TimeEntryPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createTimeEntry
      summary: Record the caller's hours on a project and date
      description: |
        The first entry of a week creates its draft report. An `id` that the caller has already
        created answers 200 and changes nothing, even if that entry was edited, deleted or
        submitted since. 409 `report_locked`; 422 `project_not_active`, `not_assigned`,
        `date_too_far_ahead` (after Sunday of the current week in the project's time zone) or
        `daily_hours_exceeded`.
      tags: [timesheet]
      x-access: employee
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TimeEntryCreation' }
      responses:
        '200': { $ref: '#/components/responses/TimeEntry' }
        '201': { $ref: '#/components/responses/TimeEntry' }
        default: { $ref: '#/components/responses/Problem' }
  /time-entries/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getTimeEntry
      summary: Read an entry
      tags: [timesheet]
      x-access: employee
      responses:
        '200': { $ref: '#/components/responses/TimeEntry' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateTimeEntry
      summary: Change one of the caller's entries
      description: |
        A `mutationId` that was already applied answers 200 and changes nothing. Eligibility is
        checked when the project or date changes or the hours rise. The errors are those of
        creating an entry.
      tags: [timesheet]
      x-access: employee
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TimeEntryUpdate' }
      responses:
        '200': { $ref: '#/components/responses/TimeEntry' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteTimeEntry
      summary: Delete one of the caller's entries
      description: Deleting it again also answers 204. 409 `report_locked`.
      tags: [timesheet]
      x-access: employee
      responses:
        '204': { description: The entry is deleted. }
        default: { $ref: '#/components/responses/Problem' }
  /time-reports:
    get:
      operationId: listTimeReports
      summary: List the reports that the caller may read, newest week first
      description: '`from` and `to` select the weeks that overlap the range; `search` matches the employee.'
      tags: [timesheet]
      x-access: employee
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - $ref: '#/components/parameters/EmployeeId'
        - { name: weekStart, in: query, schema: { $ref: '#/components/schemas/Date' } }
        - { name: status, in: query, schema: { $ref: '#/components/schemas/TimeReportStatus' } }
        - { name: decidedBy, in: query, schema: { $ref: '#/components/schemas/Uuid' } }
      responses:
        '200':
          description: One page of reports.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TimeReportPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createTimeReport
      summary: Create the caller's empty draft for a week
      description: |
        A week that has a report answers 200 with it and changes nothing. The first entry of a week
        creates its report too, so this is needed only to attach a file before then. 422
        `week_start_not_monday`, or `date_too_far_ahead` after the current week in the firm's time zone.
      tags: [timesheet]
      x-access: employee
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [weekStart]
              properties:
                weekStart: { $ref: '#/components/schemas/Date' }
      responses:
        '200': { $ref: '#/components/responses/TimeReport' }
        '201': { $ref: '#/components/responses/TimeReport' }
        default: { $ref: '#/components/responses/Problem' }
  /time-reports/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getTimeReport
      summary: Read a report with its entries, clocked time and deviation warnings
      tags: [timesheet]
      x-access: employee
      responses:
        '200':
          description: The report.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TimeReportDetail' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateTimeReport
      summary: Correct the comment of the caller's rejection
      description: |
        The comment is the only field that can be set: entries make the total, and `submit`,
        `approve` and `reject` change the status. 409 `report_not_rejected`.
      tags: [timesheet]
      x-access: [decide_reports]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                comment: { type: string, minLength: 1, maxLength: 5000 }
      responses:
        '200': { $ref: '#/components/responses/TimeReport' }
        default: { $ref: '#/components/responses/Problem' }
  /time-reports/{id}/submit:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: submitTimeReport
      summary: Submit one of the caller's draft or rejected reports
      description: Clears an earlier rejection. 409 `report_locked`; 422 `report_empty`.
      tags: [timesheet]
      x-access: employee
      responses:
        '200': { $ref: '#/components/responses/TimeReport' }
        default: { $ref: '#/components/responses/Problem' }
  /me/approver:
    get:
      operationId: getMyApprover
      summary: Say who decides the caller's reports and leave
      tags: [timesheet]
      x-access: employee
      responses:
        '200':
          description: The caller's approver.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MyApprover' }
        default: { $ref: '#/components/responses/Problem' }
components:
  responses:
    TimeEntry:
      description: The entry.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/TimeEntry' }
    TimeReport:
      description: The report.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/TimeReport' }
  schemas:
    TimeEntryHours: { type: number, minimum: 0.25, maximum: 24, multipleOf: 0.25, x-go-type: hours.Amount }
    TimeEntryDescription: { type: string, minLength: 3, maxLength: 1000 }
    TimeEntry:
      type: object
      required:
        [id, employeeId, projectId, projectCode, projectName, reportId, workDate, hours, description, billable, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        employeeId: { $ref: '#/components/schemas/Uuid' }
        projectId: { $ref: '#/components/schemas/Uuid' }
        projectCode: { type: string }
        projectName: { type: string }
        reportId: { $ref: '#/components/schemas/Uuid' }
        workDate: { $ref: '#/components/schemas/Date' }
        hours: { $ref: '#/components/schemas/Hours' }
        description: { type: string }
        billable: { type: boolean }
        createdAt: { type: string, format: date-time }
    TimeEntryPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/TimeEntry' } }
        nextCursor: { type: string, nullable: true }
    TimeEntryCreation:
      type: object
      additionalProperties: false
      required: [id, projectId, workDate, hours, description]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        projectId: { $ref: '#/components/schemas/Uuid' }
        workDate: { $ref: '#/components/schemas/Date' }
        hours: { $ref: '#/components/schemas/TimeEntryHours' }
        description: { $ref: '#/components/schemas/TimeEntryDescription' }
        billable: { type: boolean, description: True when absent. }
    TimeEntryUpdate:
      type: object
      additionalProperties: false
      properties:
        mutationId: { $ref: '#/components/schemas/Uuid' }
        projectId: { $ref: '#/components/schemas/Uuid' }
        workDate: { $ref: '#/components/schemas/Date' }
        hours: { $ref: '#/components/schemas/TimeEntryHours' }
        description: { $ref: '#/components/schemas/TimeEntryDescription' }
        billable: { type: boolean }
    TimeReportStatus: { type: string, enum: [draft, submitted, approved, rejected] }
    TimeReport:
      type: object
      required:
        - id
        - employeeId
        - employeeName
        - weekStart
        - status
        - version
        - totalHours
        - submittedAt
        - decidedBy
        - decidedByName
        - decidedAt
        - comment
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        employeeId: { $ref: '#/components/schemas/Uuid' }
        employeeName: { type: string }
        weekStart: { $ref: '#/components/schemas/Date' }
        status: { $ref: '#/components/schemas/TimeReportStatus' }
        version: { type: integer, description: Rises with every change to the report or its entries. }
        totalHours: { $ref: '#/components/schemas/Hours' }
        submittedAt: { type: string, format: date-time, nullable: true }
        decidedBy: { $ref: '#/components/schemas/NullableUuid' }
        decidedByName: { type: string, nullable: true }
        decidedAt: { type: string, format: date-time, nullable: true }
        comment: { type: string, nullable: true }
    TimeReportDetail:
      allOf:
        - $ref: '#/components/schemas/TimeReport'
        - type: object
          required: [canDecide, entries, shifts, clockEvents, days]
          properties:
            canDecide: { type: boolean, description: Whether the caller may decide this employee's reports. }
            entries: { type: array, items: { $ref: '#/components/schemas/TimeEntry' } }
            shifts: { type: array, items: { $ref: '#/components/schemas/Shift' } }
            clockEvents: { type: array, items: { $ref: '#/components/schemas/ClockEvent' } }
            days:
              type: array
              description: Monday to Sunday.
              items: { $ref: '#/components/schemas/TimeReportDay' }
    TimeReportDay:
      type: object
      required: [date, enteredHours, clockedHours, deviationWarning]
      properties:
        date: { $ref: '#/components/schemas/Date' }
        enteredHours: { $ref: '#/components/schemas/Hours' }
        clockedHours: { $ref: '#/components/schemas/Hours' }
        deviationWarning: { type: boolean, description: The two differ by more than 0.5 h. }
    TimeReportPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/TimeReport' } }
        nextCursor: { type: string, nullable: true }
    MyApprover:
      type: object
      required: [approverName, hasDecider]
      properties:
        approverName: { type: string, nullable: true, description: Null when any other manager decides. }
        hasDecider: { type: boolean, description: False with neither an approver nor another active manager. }
