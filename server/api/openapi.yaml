# Code generated from parts/ by `npm run generate`. DO NOT EDIT.
openapi: 3.0.3
info:
  title: Sitehour API
  version: 1.0.0
  description: >
    Every operation declares its policy in `x-access`: `public`, `account`
    (signed in, with or

    without an employee profile), `employee` (any active employee), or a list of
    permissions of

    which the caller needs one. Row visibility narrows that further.

    Strings in a JSON body are trimmed before validation, except those with
    `format: password`.
security:
  - accessToken: []
paths:
  /admin-summary:
    get:
      operationId: getAdminSummary
      summary: Count the firm's records
      tags:
        - organization
      x-access:
        - manage_organization
      responses:
        '200':
          description: The counts.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdminSummary'
        default:
          $ref: '#/components/responses/Problem'
  /approvals/bulk:
    post:
      operationId: approveTimeReports
      summary: Approve several reports in one transaction
      description: >
        Results are in the order of the request. A report that cannot be
        approved is skipped with

        the code of a single approval, `not_found`, `forbidden` or
        `report_has_warnings`.
      tags:
        - approvals
      x-access:
        - decide_reports
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required:
                - reports
              properties:
                reports:
                  type: array
                  minItems: 1
                  maxItems: 500
                  items:
                    $ref: '#/components/schemas/BulkApprovalItem'
      responses:
        '200':
          description: One result per report.
          content:
            application/json:
              schema:
                type: object
                required:
                  - results
                properties:
                  results:
                    type: array
                    items:
                      $ref: '#/components/schemas/BulkApprovalResult'
        default:
          $ref: '#/components/responses/Problem'
  /approvals/decided:
    get:
      operationId: listDecidedReports
      summary: List the approved and rejected reports of the people whom the caller
        may decide for
      description: Newest decision first. `search` matches the employee's name or
        number, or who decided.
      tags:
        - approvals
      x-access:
        - decide_reports
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Search'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimeReportPage'
        default:
          $ref: '#/components/responses/Problem'
  /approvals/missing:
    get:
      operationId: listMissingReports
      summary: List who had a working day in a week and has not submitted it
      description: >
        Covers the active employees whose reports the caller may decide, own
        people first. A

        rejected report is missing until it is submitted again.
      tags:
        - approvals
      x-access:
        - decide_reports
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
        - name: weekStart
          in: query
          description: Any date of the week. Last week in the firm's time zone when absent.
          schema:
            $ref: '#/components/schemas/Date'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MissingReportPage'
        default:
          $ref: '#/components/responses/Problem'
  /approvals/summary:
    get:
      operationId: getApprovalSummary
      summary: Count the caller's waiting reports, and name those without warnings
      tags:
        - approvals
      x-access:
        - decide_reports
      responses:
        '200':
          description: The summary.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApprovalSummary'
        default:
          $ref: '#/components/responses/Problem'
  /approvals/waiting:
    get:
      operationId: listWaitingReports
      summary: List the submitted reports that the caller may decide
      description: >
        The caller's own people come first. Within each group, reports with
        warnings come first,

        then the oldest week, then the name.
      tags:
        - approvals
      x-access:
        - decide_reports
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WaitingReportPage'
        default:
          $ref: '#/components/responses/Problem'
  /assignments:
    get:
      operationId: listAssignments
      summary: List assignments by employee name and start date
      description: >
        Managers and HR read the firm's assignments, everyone else their own.
        `from` and `to` keep

        those that share a day with the range. `search` covers the employee,
        role and project.
      tags:
        - assignments
      x-access: employee
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/ProjectId'
        - $ref: '#/components/parameters/EmployeeId'
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - name: workPeriodId
          in: query
          schema:
            $ref: '#/components/schemas/Uuid'
        - name: role
          in: query
          description: In any letter case.
          schema:
            $ref: '#/components/schemas/Name'
      responses:
        '200':
          description: A page of assignments.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AssignmentPage'
        default:
          $ref: '#/components/responses/Problem'
    post:
      operationId: createAssignment
      summary: Assign an employee to a project
      description: >
        422 `assignment_ends_before_start`, `assignment_outside_project`,

        `assignment_employee_inactive`, `assignment_rate_too_precise`. 409

        `assignment_rate_conflict` when the employee would have two different
        rates on the project

        on one day. An overlap or leave does not block: see `checkAssignments`.
      tags:
        - assignments
      x-access:
        - manage_projects
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required:
                - projectId
                - employeeId
                - startDate
                - role
                - workPeriodId
              properties:
                projectId:
                  $ref: '#/components/schemas/Uuid'
                employeeId:
                  $ref: '#/components/schemas/Uuid'
                startDate:
                  $ref: '#/components/schemas/Date'
                endDate:
                  $ref: '#/components/schemas/NullableDate'
                role:
                  $ref: '#/components/schemas/Name'
                workPeriodId:
                  $ref: '#/components/schemas/Uuid'
                hourlyRate:
                  $ref: '#/components/schemas/AssignmentHourlyRate'
      responses:
        '201':
          $ref: '#/components/responses/AssignmentResult'
        default:
          $ref: '#/components/responses/Problem'
  /assignments/batch:
    post:
      operationId: createAssignments
      summary: Assign several employees to a project, all or none
      description: The codes of `createAssignment`.
      tags:
        - assignments
      x-access:
        - manage_projects
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required:
                - projectId
                - employeeIds
                - startDate
                - role
                - workPeriodId
              properties:
                projectId:
                  $ref: '#/components/schemas/Uuid'
                employeeIds:
                  $ref: '#/components/schemas/AssignmentEmployeeIds'
                startDate:
                  $ref: '#/components/schemas/Date'
                endDate:
                  $ref: '#/components/schemas/NullableDate'
                role:
                  $ref: '#/components/schemas/Name'
                workPeriodId:
                  $ref: '#/components/schemas/Uuid'
                hourlyRate:
                  $ref: '#/components/schemas/AssignmentHourlyRate'
      responses:
        '201':
          description: One assignment per employee.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AssignmentPage'
        default:
          $ref: '#/components/responses/Problem'
  /assignments/check:
    post:
      operationId: checkAssignments
      summary: List the warnings of a planned or changed assignment, without storing it
      description: 422 `assignment_ends_before_start`.
      tags:
        - assignments
      x-access:
        - manage_projects
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required:
                - projectId
                - employeeIds
                - startDate
                - workPeriodId
              properties:
                assignmentId:
                  $ref: '#/components/schemas/Uuid'
                projectId:
                  $ref: '#/components/schemas/Uuid'
                employeeIds:
                  $ref: '#/components/schemas/AssignmentEmployeeIds'
                startDate:
                  $ref: '#/components/schemas/Date'
                endDate:
                  $ref: '#/components/schemas/NullableDate'
                workPeriodId:
                  $ref: '#/components/schemas/Uuid'
      responses:
        '200':
          description: The warnings.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AssignmentWarnings'
        default:
          $ref: '#/components/responses/Problem'
  /assignments/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getAssignment
      summary: Read an assignment
      tags:
        - assignments
      x-access: employee
      responses:
        '200':
          $ref: '#/components/responses/AssignmentResult'
        default:
          $ref: '#/components/responses/Problem'
    patch:
      operationId: updateAssignment
      summary: Change an assignment
      description: >
        The codes of `createAssignment`. Shortening it removes no recorded
        hours. `hourlyRate`

        corrects the rate of all its days; `changeAssignmentRate` changes it
        from a date.
      tags:
        - assignments
      x-access:
        - manage_projects
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                startDate:
                  $ref: '#/components/schemas/Date'
                endDate:
                  $ref: '#/components/schemas/NullableDate'
                role:
                  $ref: '#/components/schemas/Name'
                workPeriodId:
                  $ref: '#/components/schemas/Uuid'
                hourlyRate:
                  $ref: '#/components/schemas/AssignmentHourlyRate'
      responses:
        '200':
          $ref: '#/components/responses/AssignmentResult'
        default:
          $ref: '#/components/responses/Problem'
    delete:
      operationId: deleteAssignment
      summary: Delete an assignment on which no hours are recorded
      description: 409 `assignment_has_hours`.
      tags:
        - assignments
      x-access:
        - manage_projects
      responses:
        '204':
          description: The assignment is deleted.
        default:
          $ref: '#/components/responses/Problem'
  /assignments/{id}/change-rate:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: changeAssignmentRate
      summary: Change the rate from a date, which splits the assignment
      description: >
        The assignment ends on the day before `effectiveDate`, and a copy with
        the new rate takes

        its remaining days. The response is the assignment that covers
        `effectiveDate`. There is no

        split when that is the first day, or when the rate is the same. The
        optional fields change

        the assignment before the split, in the same transaction. Repeating a
        request changes nothing.

        422 `assignment_rate_date_outside`, and the codes of `updateAssignment`.
      tags:
        - assignments
      x-access:
        - manage_billing
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required:
                - effectiveDate
                - hourlyRate
              properties:
                effectiveDate:
                  $ref: '#/components/schemas/Date'
                hourlyRate:
                  $ref: '#/components/schemas/AssignmentHourlyRate'
                startDate:
                  $ref: '#/components/schemas/Date'
                endDate:
                  $ref: '#/components/schemas/NullableDate'
                role:
                  $ref: '#/components/schemas/Name'
                workPeriodId:
                  $ref: '#/components/schemas/Uuid'
      responses:
        '200':
          $ref: '#/components/responses/AssignmentResult'
        default:
          $ref: '#/components/responses/Problem'
  /attachments:
    get:
      operationId: listAttachments
      summary: List the attachments of the reports that the caller may read, oldest
        first
      tags:
        - attachments
      x-access: employee
      parameters:
        - name: reportId
          in: query
          schema:
            $ref: '#/components/schemas/Uuid'
        - $ref: '#/components/parameters/EmployeeId'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AttachmentPage'
        default:
          $ref: '#/components/responses/Problem'
  /attachments/{id}:
    delete:
      operationId: deleteAttachment
      summary: Remove one of the caller's attachments and its file
      tags:
        - attachments
      x-access: employee
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: Removed.
        default:
          $ref: '#/components/responses/Problem'
  /attachments/{id}/file:
    get:
      operationId: downloadAttachment
      summary: Download an attachment of a report that the caller may read
      tags:
        - attachments
      x-access: employee
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          $ref: '#/components/responses/ExportFile'
        default:
          $ref: '#/components/responses/Problem'
  /audit-events:
    get:
      operationId: listAuditEvents
      summary: List who changed what and when
      description: >
        The newest comes first. `from` and `to` are dates in the firm's time
        zone. Without

        `manage_billing`, rates are left out, and so is an event that changed
        nothing else.
      tags:
        - audit
      x-access:
        - manage_people
      parameters:
        - name: employeeId
          in: query
          description: Changes to this employee's records, and changes that they made.
          schema:
            $ref: '#/components/schemas/Uuid'
        - name: entity
          in: query
          schema:
            $ref: '#/components/schemas/AuditEntity'
        - name: action
          in: query
          schema:
            $ref: '#/components/schemas/AuditAction'
        - name: actorId
          in: query
          schema:
            $ref: '#/components/schemas/Uuid'
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: '#/components/schemas/AuditEvent'
                  nextCursor:
                    type: string
                    nullable: true
        default:
          $ref: '#/components/responses/Problem'
  /auth/accept-invite:
    post:
      operationId: acceptInvite
      summary: Set the first password with an invite code and start a session
      description: 422 `invalid_code`; 429 `too_many_attempts`.
      tags:
        - auth
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeRedemption'
      responses:
        '200':
          $ref: '#/components/responses/Tokens'
        default:
          $ref: '#/components/responses/Problem'
  /auth/login:
    post:
      operationId: signIn
      summary: Start a session
      description: 401 `invalid_credentials` or `account_inactive`; 429 `too_many_attempts`.
      tags:
        - auth
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required:
                - email
                - password
              properties:
                email:
                  $ref: '#/components/schemas/Email'
                password:
                  $ref: '#/components/schemas/Password'
      responses:
        '200':
          $ref: '#/components/responses/Tokens'
        default:
          $ref: '#/components/responses/Problem'
  /auth/logout:
    post:
      operationId: signOut
      summary: End the current session
      tags:
        - auth
      x-access: account
      responses:
        '204':
          description: The session is ended.
        default:
          $ref: '#/components/responses/Problem'
  /auth/password-change:
    post:
      operationId: changePassword
      summary: Change the password and end the account's other sessions
      description: 422 `wrong_password`; 429 `too_many_attempts`.
      tags:
        - auth
      x-access: account
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required:
                - currentPassword
                - newPassword
              properties:
                currentPassword:
                  $ref: '#/components/schemas/Password'
                newPassword:
                  $ref: '#/components/schemas/Password'
      responses:
        '204':
          description: The password is changed.
        default:
          $ref: '#/components/responses/Problem'
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      summary: Mail a reset code
      description: Answers the same for a known and an unknown address.
      tags:
        - auth
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required:
                - email
              properties:
                email:
                  $ref: '#/components/schemas/Email'
      responses:
        '204':
          description: Accepted.
        default:
          $ref: '#/components/responses/Problem'
  /auth/password-reset/confirm:
    post:
      operationId: confirmPasswordReset
      summary: Set a new password with a reset code and end all sessions
      description: 422 `invalid_code`; 429 `too_many_attempts`.
      tags:
        - auth
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeRedemption'
      responses:
        '204':
          description: The password is set.
        default:
          $ref: '#/components/responses/Problem'
  /auth/refresh:
    post:
      operationId: refreshSession
      summary: Exchange a refresh token for a new pair of tokens
      description: >
        A refresh token stays valid until its successor has been used; reuse
        after that ends the

        session. 401 `invalid_refresh_token`.
      tags:
        - auth
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required:
                - refreshToken
              properties:
                refreshToken:
                  type: string
                  maxLength: 2000
      responses:
        '200':
          $ref: '#/components/responses/Tokens'
        default:
          $ref: '#/components/responses/Problem'
  /client-companies:
    get:
      operationId: listClientCompanies
      summary: List client companies by name
      description: Managers and HR read all, others those of their assignments.
      tags:
        - organization
      x-access: employee
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/NameFilter'
        - name: taxId
          in: query
          description: In any letter case.
          schema:
            $ref: '#/components/schemas/Name'
        - name: active
          in: query
          schema:
            type: boolean
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClientCompanyPage'
        default:
          $ref: '#/components/responses/Problem'
    post:
      operationId: createClientCompany
      summary: Add a client company
      tags:
        - organization
      x-access:
        - manage_organization
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClientCompanyInput'
      responses:
        '201':
          description: The client company.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClientCompany'
        default:
          $ref: '#/components/responses/Problem'
  /client-companies/{id}:
    get:
      operationId: getClientCompany
      summary: Read a client company
      tags:
        - organization
      x-access: employee
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The client company.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClientCompany'
        default:
          $ref: '#/components/responses/Problem'
    patch:
      operationId: updateClientCompany
      summary: Change a client company
      tags:
        - organization
      x-access:
        - manage_organization
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClientCompanyPatch'
      responses:
        '200':
          description: The client company.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClientCompany'
        default:
          $ref: '#/components/responses/Problem'
    delete:
      operationId: deleteClientCompany
      summary: Delete a client company that nothing uses
      description: >
        409 `in_use_by_projects`, `in_use_by_work_locations` or `in_use`. Set
        `active` to false

        instead.
      tags:
        - organization
      x-access:
        - manage_organization
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: Deleted.
        default:
          $ref: '#/components/responses/Problem'
  /client-timesheets:
    get:
      operationId: listClientTimesheets
      summary: List client timesheets, the newest first
      description: '`from` and `to` select overlapping periods; `search` reads the
        number and the client.'
      tags:
        - billing
      x-access:
        - manage_billing
      parameters:
        - name: clientCompanyId
          in: query
          schema:
            $ref: '#/components/schemas/Uuid'
        - name: projectId
          in: query
          description: Selects the timesheets that hold hours of the project.
          schema:
            $ref: '#/components/schemas/Uuid'
        - name: status
          in: query
          schema:
            $ref: '#/components/schemas/ClientTimesheetStatus'
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClientTimesheetPage'
        default:
          $ref: '#/components/responses/Problem'
    post:
      operationId: createClientTimesheet
      summary: Fix a client's approved, billable and unbilled hours of a period, with
        their rates
      description: >
        409 `timesheet_no_hours`; 422 `timesheet_end_before_start`,
        `timesheet_range_too_long` past

        366 days, `timesheet_project_mismatch` for another client's project, or

        `timesheet_too_many_lines` past 100,000 lines, or
        `timesheet_too_much_text` when the

        descriptions print as over 250,000 lines, counting one per 50 characters
        and per line break.
      tags:
        - billing
      x-access:
        - manage_billing
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required:
                - clientCompanyId
                - from
                - to
              properties:
                clientCompanyId:
                  $ref: '#/components/schemas/Uuid'
                projectId:
                  $ref: '#/components/schemas/NullableUuid'
                from:
                  $ref: '#/components/schemas/Date'
                to:
                  $ref: '#/components/schemas/Date'
      responses:
        '201':
          $ref: '#/components/responses/ClientTimesheet'
        default:
          $ref: '#/components/responses/Problem'
  /client-timesheets/preview:
    get:
      operationId: previewClientTimesheet
      summary: Show what a new timesheet would hold and leave out
      description: The codes of `createClientTimesheet` that concern the period and
        the project.
      tags:
        - billing
      x-access:
        - manage_billing
      parameters:
        - name: clientCompanyId
          in: query
          required: true
          schema:
            $ref: '#/components/schemas/Uuid'
        - $ref: '#/components/parameters/ProjectId'
        - name: from
          in: query
          required: true
          schema:
            $ref: '#/components/schemas/Date'
        - name: to
          in: query
          required: true
          schema:
            $ref: '#/components/schemas/Date'
      responses:
        '200':
          description: The preview.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClientTimesheetPreview'
        default:
          $ref: '#/components/responses/Problem'
  /client-timesheets/{id}:
    get:
      operationId: getClientTimesheet
      summary: Read a client timesheet with its summary and history
      tags:
        - billing
      x-access:
        - manage_billing
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          $ref: '#/components/responses/ClientTimesheet'
        default:
          $ref: '#/components/responses/Problem'
  /client-timesheets/{id}/export:
    get:
      operationId: exportClientTimesheet
      summary: Download a timesheet in the caller's language
      tags:
        - billing
      x-access:
        - manage_billing
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: format
          in: query
          required: true
          schema:
            $ref: '#/components/schemas/ClientTimesheetFormat'
        - name: includeAmounts
          in: query
          description: False leaves out rates and amounts. True when absent.
          schema:
            type: boolean
        - $ref: '#/components/parameters/CsvDecimalMark'
      responses:
        '200':
          $ref: '#/components/responses/ExportFile'
        default:
          $ref: '#/components/responses/Problem'
  /client-timesheets/{id}/invoice:
    post:
      operationId: invoiceClientTimesheet
      summary: Mark a timesheet as invoiced
      description: It need not be signed, since a client may sign on paper. 409
        `timesheet_invoiced` or `timesheet_void`.
      tags:
        - billing
      x-access:
        - manage_billing
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                invoiceNumber:
                  type: string
                  maxLength: 200
      responses:
        '200':
          $ref: '#/components/responses/ClientTimesheet'
        default:
          $ref: '#/components/responses/Problem'
  /client-timesheets/{id}/lines:
    get:
      operationId: listClientTimesheetLines
      summary: List a timesheet's lines in their printed order
      tags:
        - billing
      x-access:
        - manage_billing
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClientTimesheetLinePage'
        default:
          $ref: '#/components/responses/Problem'
  /client-timesheets/{id}/send:
    post:
      operationId: sendClientTimesheet
      summary: Mail each contact a link on which to sign or dispute the timesheet
      description: >
        The mail and the page are in the caller's language. Earlier links stay
        valid.

        409 `timesheet_not_sendable` unless it is a draft, sent or disputed.
      tags:
        - billing
      x-access:
        - manage_billing
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required:
                - emails
              properties:
                emails:
                  type: array
                  minItems: 1
                  maxItems: 10
                  items:
                    $ref: '#/components/schemas/Email'
                includeAmounts:
                  type: boolean
                  description: False hides rates and amounts from these contacts. True when
                    absent.
      responses:
        '200':
          $ref: '#/components/responses/ClientTimesheet'
        default:
          $ref: '#/components/responses/Problem'
  /client-timesheets/{id}/void:
    post:
      operationId: voidClientTimesheet
      summary: Void a timesheet, which releases its entries and ends its links
      description: 409 `timesheet_void`.
      tags:
        - billing
      x-access:
        - manage_billing
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          $ref: '#/components/responses/ClientTimesheet'
        default:
          $ref: '#/components/responses/Problem'
  /clock-events:
    get:
      operationId: listClockEvents
      summary: List clock events by the work date of their shift, oldest first
      description: Without `employeeId`, all that the caller may read. Coordinates are
        shown to their owner alone.
      tags:
        - clock
      x-access: employee
      parameters:
        - $ref: '#/components/parameters/EmployeeId'
        - name: projectId
          in: query
          schema:
            $ref: '#/components/schemas/Uuid'
        - name: type
          in: query
          schema:
            $ref: '#/components/schemas/ClockEventType'
        - name: workDate
          in: query
          schema:
            $ref: '#/components/schemas/Date'
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: '#/components/schemas/ClockEvent'
                  nextCursor:
                    type: string
                    nullable: true
        default:
          $ref: '#/components/responses/Problem'
    post:
      operationId: createClockEvents
      summary: Record a batch of the caller's clock events
      description: >
        Events are applied in time order, and those with equal times in batch
        order. Each gets its

        own result, so a refusal blocks no other event and a replay is harmless.
        A clock-in at the

        instant at which another shift ends is a project switch and inherits its
        `workDate`.


        Codes of a rejected event: `event_in_future` (over 24 h ahead),
        `id_conflict`,

        `invalid_position`, `project_required`, `not_found`,
        `project_not_active`, `not_assigned`,

        `shift_already_open`, `shift_overlap`, `shift_not_found`,
        `shift_closed`, `break_open`,

        `no_open_break`, `event_out_of_order`.
      tags:
        - clock
      x-access: employee
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required:
                - sentAt
                - events
              properties:
                sentAt:
                  type: string
                  format: date-time
                  description: The device's time of sending. Over 5 minutes off gives
                    `clock_skew`.
                events:
                  type: array
                  maxItems: 500
                  items:
                    $ref: '#/components/schemas/ClockEventInput'
      responses:
        '200':
          description: One result per event, in batch order.
          content:
            application/json:
              schema:
                type: object
                required:
                  - results
                properties:
                  results:
                    type: array
                    items:
                      $ref: '#/components/schemas/ClockEventResult'
        default:
          $ref: '#/components/responses/Problem'
  /deletion-requests:
    get:
      operationId: listDeletionRequests
      summary: List the caller's deletion requests or, for HR, the firm's
      description: >
        The newest comes first. `search` matches the employee. `from` and `to`
        apply to `createdAt`,

        as dates in the firm's time zone.
      tags:
        - privacy
      x-access: employee
      parameters:
        - $ref: '#/components/parameters/EmployeeId'
        - name: status
          in: query
          schema:
            $ref: '#/components/schemas/DeletionRequestStatus'
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: '#/components/schemas/DeletionRequest'
                  nextCursor:
                    type: string
                    nullable: true
        default:
          $ref: '#/components/responses/Problem'
    post:
      operationId: createDeletionRequest
      summary: Ask HR to delete the caller's personal data
      description: While a request is open, the answer is 200 with that request.
      tags:
        - privacy
      x-access: employee
      responses:
        '200':
          $ref: '#/components/responses/DeletionRequest'
        '201':
          $ref: '#/components/responses/DeletionRequest'
        default:
          $ref: '#/components/responses/Problem'
  /deletion-requests/{id}:
    get:
      operationId: getDeletionRequest
      summary: Read a deletion request
      tags:
        - privacy
      x-access: employee
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          $ref: '#/components/responses/DeletionRequest'
        default:
          $ref: '#/components/responses/Problem'
  /deletion-requests/{id}/approve:
    post:
      operationId: approveDeletionRequest
      summary: Deactivate the employee and erase their personal data
      description: >
        Hours, totals, amounts, work descriptions and comments stay. The
        employee's name becomes

        `Former employee N`, numbered within the firm, and their address and
        number become empty.

        409 `deletion_request_decided` or `last_hr_administrator`.
      tags:
        - privacy
      x-access:
        - manage_people
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          $ref: '#/components/responses/DeletionRequest'
        default:
          $ref: '#/components/responses/Problem'
  /deletion-requests/{id}/decline:
    post:
      operationId: declineDeletionRequest
      summary: Decline a deletion request
      description: The employee may ask again. 409 `deletion_request_decided`.
      tags:
        - privacy
      x-access:
        - manage_people
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          $ref: '#/components/responses/DeletionRequest'
        default:
          $ref: '#/components/responses/Problem'
  /employee-imports:
    post:
      operationId: importEmployees
      summary: Preview or import the employees of a CSV or XLSX file
      description: >
        Rows are matched on the e-mail address. A field whose column is absent
        is never changed.

        Without `dryRun`, every row is stored or none is, and new employees are
        invited after the

        commit. A wrong row is then a 422 `import_has_errors` or
        `import_date_order_required`.


        A file that cannot be read is a 422 in both modes: `import_empty`,
        `import_encoding`,

        `import_legacy_format`, `import_unreadable`, `import_header_missing`,

        `import_several_sheets`, `import_too_many_rows` (10,000),
        `import_too_many_columns` (256) or

        `import_expands_too_far`.
      tags:
        - people
      x-access:
        - manage_people
      parameters:
        - name: dryRun
          in: query
          schema:
            type: boolean
        - name: dateOrder
          in: query
          description: How to read `03/04/2024`. When absent, the other dates of the
            column decide.
          schema:
            $ref: '#/components/schemas/EmployeeImportDateOrder'
        - name: columns
          in: query
          description: >
            Overrides the recognized headers with `index:field` pairs, such as
            `0:email,7:ignored`.

            The first column has the index 0, and a field is an
            `EmployeeImportField`.
          schema:
            type: string
            maxLength: 4000
            pattern: ^\d{1,3}:[A-Za-z]+(,\d{1,3}:[A-Za-z]+)*$
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required:
                - file
              properties:
                file:
                  type: string
                  format: binary
      responses:
        '200':
          description: What the import did, or would do.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EmployeeImport'
        default:
          $ref: '#/components/responses/Problem'
  /employee-imports/template:
    get:
      operationId: getEmployeeImportTemplate
      summary: Download a file with the import's headers, in the caller's language
      tags:
        - people
      x-access:
        - manage_people
      parameters:
        - name: format
          in: query
          required: true
          schema:
            $ref: '#/components/schemas/EmployeeImportFormat'
      responses:
        '200':
          $ref: '#/components/responses/ExportFile'
        default:
          $ref: '#/components/responses/Problem'
  /employees:
    get:
      operationId: listEmployees
      summary: List employees by name
      description: >
        `search` and the filters apply to the fields that the caller may read. A
        filter on any other

        field is a 403.
      tags:
        - people
      x-access: employee
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Search'
        - name: fullName
          in: query
          description: In any letter case.
          schema:
            $ref: '#/components/schemas/Name'
        - name: hireDate
          in: query
          schema:
            $ref: '#/components/schemas/Date'
        - name: email
          in: query
          description: In any letter case.
          schema:
            $ref: '#/components/schemas/Email'
        - name: employeeNo
          in: query
          description: In any letter case.
          schema:
            $ref: '#/components/schemas/Name'
        - name: active
          in: query
          schema:
            type: boolean
        - name: anonymized
          in: query
          schema:
            type: boolean
        - name: inviteAccepted
          in: query
          schema:
            type: boolean
        - name: role
          in: query
          schema:
            $ref: '#/components/schemas/Role'
        - name: approverId
          in: query
          schema:
            $ref: '#/components/schemas/Uuid'
        - name: defaultWorkPeriodId
          in: query
          schema:
            $ref: '#/components/schemas/Uuid'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EmployeePage'
        default:
          $ref: '#/components/responses/Problem'
    post:
      operationId: createEmployee
      summary: Add an employee and mail their invite
      description: >
        `roles` is `[employee]` when absent. An inactive employee is invited on
        reactivation. 409

        `email_taken` or `employee_no_taken`; 422 `approver_inactive`.
      tags:
        - people
      x-access:
        - manage_people
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmployeeInput'
      responses:
        '201':
          description: The employee.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Employee'
        default:
          $ref: '#/components/responses/Problem'
  /employees/{id}:
    get:
      operationId: getEmployee
      summary: Read an employee
      tags:
        - people
      x-access: employee
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The employee.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Employee'
        default:
          $ref: '#/components/responses/Problem'
    patch:
      operationId: updateEmployee
      summary: Change, deactivate or reactivate an employee
      description: >
        A new `email` ends the sessions, invites the new address and informs the
        old one. Setting

        `active` to false ends the sessions, ends running assignments today,
        removes later ones,

        unassigns open tasks and clears the person as anyone's approver. A later
        assignment that

        already holds hours ends with the last of them, since they take its
        rate. 409 `email_taken`,

        `employee_no_taken`, `last_hr_administrator` or `employee_anonymized`;
        422

        `approver_inactive` or `approver_is_self`.
      tags:
        - people
      x-access:
        - manage_people
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmployeePatch'
      responses:
        '200':
          description: The employee.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Employee'
        default:
          $ref: '#/components/responses/Problem'
  /employees/{id}/deactivation-preview:
    get:
      operationId: previewEmployeeDeactivation
      summary: Read what an employee would leave unfinished if they were deactivated now
      tags:
        - people
      x-access:
        - manage_people
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: What only the employee can finish, and who depends on them.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EmployeeDeactivationPreview'
        default:
          $ref: '#/components/responses/Problem'
  /employees/{id}/deletion-requests:
    post:
      operationId: recordDeletionRequest
      summary: Record a deletion request that reached HR outside the app
      description: >
        A deactivated employee cannot sign in to ask. While a request is open,
        the answer is 200

        with that request. 409 `employee_anonymized`.
      tags:
        - privacy
      x-access:
        - manage_people
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          $ref: '#/components/responses/DeletionRequest'
        '201':
          $ref: '#/components/responses/DeletionRequest'
        default:
          $ref: '#/components/responses/Problem'
  /employees/{id}/resend-invite:
    post:
      operationId: resendEmployeeInvite
      summary: Mail a new invite code and cancel the previous one
      description: 409 `invite_accepted` or `employee_inactive`.
      tags:
        - people
      x-access:
        - manage_people
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The employee.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Employee'
        default:
          $ref: '#/components/responses/Problem'
  /firms:
    post:
      operationId: createFirm
      summary: Create the invited owner's firm and make them HR administrator and
        manager
      description: 403 for an account that was not invited as an owner, or already has
        a firm.
      tags:
        - auth
      x-access: account
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required:
                - name
                - timeZone
                - currency
                - fullName
              properties:
                name:
                  $ref: '#/components/schemas/Name'
                timeZone:
                  $ref: '#/components/schemas/TimeZone'
                currency:
                  $ref: '#/components/schemas/Currency'
                fullName:
                  $ref: '#/components/schemas/Name'
      responses:
        '201':
          description: The firm.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Firm'
        default:
          $ref: '#/components/responses/Problem'
  /firms/{id}:
    patch:
      operationId: updateFirm
      summary: Change the firm's settings
      description: >
        409 `currency_in_use` while an assignment has an hourly rate, since a
        rate is an amount in

        the firm's currency.
      tags:
        - organization
      x-access:
        - manage_organization
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FirmPatch'
      responses:
        '200':
          description: The firm.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Firm'
        default:
          $ref: '#/components/responses/Problem'
  /healthz:
    get:
      operationId: getLiveness
      summary: Report that the process is alive
      tags:
        - operation
      x-access: public
      security: []
      responses:
        '200':
          $ref: '#/components/responses/Health'
        default:
          $ref: '#/components/responses/Problem'
  /holiday-calendars:
    get:
      operationId: listHolidayCalendars
      summary: List the countries and regions whose public holidays are known
      tags:
        - organization
      x-access:
        - manage_organization
      responses:
        '200':
          description: The calendars.
          content:
            application/json:
              schema:
                type: object
                required:
                  - calendars
                properties:
                  calendars:
                    type: array
                    items:
                      $ref: '#/components/schemas/HolidayCalendar'
        default:
          $ref: '#/components/responses/Problem'
  /holiday-imports:
    post:
      operationId: importHolidays
      summary: Add several holidays to the firm or to one location
      description: A date that is already a holiday there, or in the whole firm, is skipped.
      tags:
        - organization
      x-access:
        - manage_organization
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/HolidayImportInput'
      responses:
        '200':
          description: What was added.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HolidayImportResult'
        default:
          $ref: '#/components/responses/Problem'
  /holiday-previews:
    post:
      operationId: previewHolidayFile
      summary: Propose the days that an iCalendar file has in one year
      description: >
        Nothing is stored. 422 `calendar_invalid`, `calendar_encoding`,
        `calendar_date_invalid`,

        `calendar_rule_unsupported` or `calendar_too_large`.
      tags:
        - organization
      x-access:
        - manage_organization
      parameters:
        - $ref: '#/components/parameters/HolidayYear'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required:
                - file
              properties:
                file:
                  type: string
                  format: binary
      responses:
        '200':
          $ref: '#/components/responses/ProposedHolidays'
        default:
          $ref: '#/components/responses/Problem'
  /holidays:
    get:
      operationId: listHolidays
      summary: List holidays by date
      description: >
        Managers and HR read all, others those of the whole firm and of their
        assignments'

        locations.
      tags:
        - organization
      x-access: employee
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/NameFilter'
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - name: date
          in: query
          schema:
            $ref: '#/components/schemas/Date'
        - name: workLocationId
          in: query
          schema:
            $ref: '#/components/schemas/Uuid'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HolidayPage'
        default:
          $ref: '#/components/responses/Problem'
    post:
      operationId: createHoliday
      summary: Add a holiday
      description: >
        409 `holiday_exists`: the firm, and each location, has one holiday per
        date.
      tags:
        - organization
      x-access:
        - manage_organization
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/HolidayInput'
      responses:
        '201':
          description: The holiday.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Holiday'
        default:
          $ref: '#/components/responses/Problem'
  /holidays/{id}:
    get:
      operationId: getHoliday
      summary: Read a holiday
      tags:
        - organization
      x-access: employee
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The holiday.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Holiday'
        default:
          $ref: '#/components/responses/Problem'
    patch:
      operationId: updateHoliday
      summary: Change a holiday
      description: 409 `holiday_exists`.
      tags:
        - organization
      x-access:
        - manage_organization
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/HolidayPatch'
      responses:
        '200':
          description: The holiday.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Holiday'
        default:
          $ref: '#/components/responses/Problem'
    delete:
      operationId: deleteHoliday
      summary: Delete a holiday
      tags:
        - organization
      x-access:
        - manage_organization
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: Deleted.
        default:
          $ref: '#/components/responses/Problem'
  /leave-requests:
    get:
      operationId: listLeaveRequests
      summary: List the leave that the caller may read
      description: The latest start date comes first, or with `decidable` the earliest.
      tags:
        - leave
      x-access: employee
      parameters:
        - $ref: '#/components/parameters/EmployeeId'
        - name: status
          in: query
          schema:
            $ref: '#/components/schemas/LeaveStatus'
        - name: kind
          in: query
          description: Matches only the requests whose kind the caller may read.
          schema:
            $ref: '#/components/schemas/LeaveKind'
        - name: decidedBy
          in: query
          schema:
            $ref: '#/components/schemas/Uuid'
        - name: decidable
          in: query
          description: When true, only pending requests that the caller may decide.
          schema:
            type: boolean
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LeaveRequestPage'
        default:
          $ref: '#/components/responses/Problem'
    post:
      operationId: createLeaveRequest
      summary: Request leave or, as HR, record a colleague's
      description: >
        The caller's own leave is pending, whatever their roles. Leave that HR
        records for another

        employee is approved. 409 `leave_overlap` with pending or approved
        leave, or

        `leave_employee_anonymized`; 422 `leave_end_before_start`, or
        `leave_too_long` past 366 days.
      tags:
        - leave
      x-access: employee
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required:
                - kind
                - startDate
                - endDate
              properties:
                employeeId:
                  $ref: '#/components/schemas/Uuid'
                kind:
                  $ref: '#/components/schemas/LeaveKind'
                startDate:
                  $ref: '#/components/schemas/Date'
                endDate:
                  $ref: '#/components/schemas/Date'
                note:
                  type: string
                  nullable: true
                  maxLength: 5000
      responses:
        '201':
          $ref: '#/components/responses/LeaveRequest'
        default:
          $ref: '#/components/responses/Problem'
  /leave-requests/{id}:
    get:
      operationId: getLeaveRequest
      summary: Read a leave request
      tags:
        - leave
      x-access: employee
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          $ref: '#/components/responses/LeaveRequest'
        default:
          $ref: '#/components/responses/Problem'
  /leave-requests/{id}/approve:
    post:
      operationId: approveLeaveRequest
      summary: Approve a colleague's pending leave
      description: 403 for one's own; 409 `leave_not_pending`.
      tags:
        - leave
      x-access:
        - decide_reports
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          $ref: '#/components/responses/LeaveRequest'
        default:
          $ref: '#/components/responses/Problem'
  /leave-requests/{id}/cancel:
    post:
      operationId: cancelLeaveRequest
      summary: Cancel pending or approved leave
      description: >
        The owner cancels approved leave up to its first day; HR cancels a
        colleague's at any time.

        409 `leave_not_cancellable` when it is rejected or cancelled, or
        `leave_started`.
      tags:
        - leave
      x-access: employee
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          $ref: '#/components/responses/LeaveRequest'
        default:
          $ref: '#/components/responses/Problem'
  /leave-requests/{id}/reject:
    post:
      operationId: rejectLeaveRequest
      summary: Reject a colleague's pending leave
      description: 403 for one's own; 409 `leave_not_pending`.
      tags:
        - leave
      x-access:
        - decide_reports
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required:
                - comment
              properties:
                comment:
                  type: string
                  minLength: 1
                  maxLength: 5000
      responses:
        '200':
          $ref: '#/components/responses/LeaveRequest'
        default:
          $ref: '#/components/responses/Problem'
  /me:
    get:
      operationId: getMe
      summary: Read the caller's profile, firm and permissions
      description: 404 `firm_setup_required` or `profile_not_found`.
      tags:
        - auth
      x-access: account
      responses:
        '200':
          $ref: '#/components/responses/Me'
        default:
          $ref: '#/components/responses/Problem'
    patch:
      operationId: updateMe
      summary: Set the language of the caller's mail and notifications
      tags:
        - auth
      x-access: employee
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required:
                - language
              properties:
                language:
                  $ref: '#/components/schemas/Language'
      responses:
        '200':
          $ref: '#/components/responses/Me'
        default:
          $ref: '#/components/responses/Problem'
  /me/approver:
    get:
      operationId: getMyApprover
      summary: Say who decides the caller's reports and leave
      tags:
        - timesheet
      x-access: employee
      responses:
        '200':
          description: The caller's approver.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MyApprover'
        default:
          $ref: '#/components/responses/Problem'
  /me/data-export:
    get:
      operationId: exportPersonalData
      summary: Download everything held about the caller
      description: >
        A ZIP archive with `data.json`, which has one array of rows per kind of
        record, and the

        caller's uploads under `attachments/`. It holds no credential, rate or
        amount.
      tags:
        - privacy
      x-access: employee
      responses:
        '200':
          $ref: '#/components/responses/ExportFile'
        default:
          $ref: '#/components/responses/Problem'
  /me/schedule:
    get:
      operationId: getMySchedule
      summary: Read what decides the caller's working days, past and future
      description: The app keeps it, and derives shifts, target hours and eligible
        projects offline.
      tags:
        - schedule
      x-access: employee
      responses:
        '200':
          description: The caller's schedule.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MySchedule'
        default:
          $ref: '#/components/responses/Problem'
  /notification-preferences:
    get:
      operationId: listNotificationPreferences
      summary: List the caller's switches, one per kind that their permissions let
        them receive
      tags:
        - notifications
      x-access: employee
      responses:
        '200':
          description: Every switch. A kind is enabled until it is switched off.
          content:
            application/json:
              schema:
                type: object
                required:
                  - preferences
                properties:
                  preferences:
                    type: array
                    items:
                      $ref: '#/components/schemas/NotificationPreference'
        default:
          $ref: '#/components/responses/Problem'
    patch:
      operationId: updateNotificationPreference
      summary: Switch one kind on or off
      description: A kind that is off is neither stored nor pushed.
      tags:
        - notifications
      x-access: employee
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NotificationPreference'
      responses:
        '200':
          description: The switch.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationPreference'
        default:
          $ref: '#/components/responses/Problem'
  /notifications:
    get:
      operationId: listNotifications
      summary: List the caller's notifications, newest first, in the caller's language
      tags:
        - notifications
      x-access: employee
      parameters:
        - name: unread
          in: query
          description: Only unread or only read ones.
          schema:
            type: boolean
        - name: kind
          in: query
          schema:
            $ref: '#/components/schemas/NotificationKind'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of notifications.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: '#/components/schemas/Notification'
                  nextCursor:
                    type: string
                    nullable: true
        default:
          $ref: '#/components/responses/Problem'
  /notifications/read-all:
    post:
      operationId: markAllNotificationsRead
      summary: Mark all of the caller's notifications as read
      tags:
        - notifications
      x-access: employee
      responses:
        '204':
          description: None is unread.
        default:
          $ref: '#/components/responses/Problem'
  /notifications/unread-count:
    get:
      operationId: getUnreadNotificationCount
      summary: Count the caller's unread notifications
      tags:
        - notifications
      x-access: employee
      responses:
        '200':
          description: The count.
          content:
            application/json:
              schema:
                type: object
                required:
                  - unreadCount
                properties:
                  unreadCount:
                    type: integer
        default:
          $ref: '#/components/responses/Problem'
  /notifications/{id}/read:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: markNotificationRead
      summary: Mark one of the caller's notifications as read
      tags:
        - notifications
      x-access: employee
      responses:
        '200':
          description: The notification. A repeat keeps its `readAt`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Notification'
        default:
          $ref: '#/components/responses/Problem'
  /payroll-summary:
    get:
      operationId: listPayrollRows
      summary: Summarize hours and leave per employee, by name
      description: >
        Lists everyone who was employed or entered hours in the range, leavers
        included. It applies

        no country's pay law. 422 `payroll_end_before_start`, or
        `payroll_range_too_long` past 366 days.
      tags:
        - payroll
      x-access:
        - read_payroll
      parameters:
        - $ref: '#/components/parameters/PayrollFrom'
        - $ref: '#/components/parameters/PayrollTo'
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PayrollPage'
        default:
          $ref: '#/components/responses/Problem'
  /payroll-summary/export:
    get:
      operationId: exportPayrollSummary
      summary: Download every row of the summary in the caller's language
      description: The columns have the same order in every language. The errors are
        those of the list.
      tags:
        - payroll
      x-access:
        - read_payroll
      parameters:
        - $ref: '#/components/parameters/PayrollFrom'
        - $ref: '#/components/parameters/PayrollTo'
        - name: format
          in: query
          required: true
          schema:
            $ref: '#/components/schemas/PayrollFormat'
        - $ref: '#/components/parameters/CsvDecimalMark'
      responses:
        '200':
          $ref: '#/components/responses/ExportFile'
        default:
          $ref: '#/components/responses/Problem'
  /projects:
    get:
      operationId: listProjects
      summary: List projects by name
      description: >
        Managers and HR read the firm's projects, everyone else those that they
        are assigned to.

        `search` covers the name, the code and the client's name. `code` ignores
        case, and `from`

        and `to` select the projects that run on a day of that range.
      tags:
        - projects
      x-access: employee
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - $ref: '#/components/parameters/NameFilter'
        - name: code
          in: query
          schema:
            type: string
            maxLength: 200
        - name: status
          in: query
          schema:
            $ref: '#/components/schemas/ProjectStatus'
        - name: clientCompanyId
          in: query
          schema:
            $ref: '#/components/schemas/Uuid'
        - name: workLocationId
          in: query
          schema:
            $ref: '#/components/schemas/Uuid'
      responses:
        '200':
          description: A page of projects.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProjectPage'
        default:
          $ref: '#/components/responses/Problem'
    post:
      operationId: createProject
      summary: Create a project
      description: >
        409 `project_code_taken`. 422 `project_ends_before_start`,
        `project_client_inactive`,

        `project_location_mismatch` (the location is another client's).
      tags:
        - projects
      x-access:
        - manage_projects
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required:
                - code
                - name
                - clientCompanyId
                - startDate
                - status
              properties:
                code:
                  $ref: '#/components/schemas/Name'
                name:
                  $ref: '#/components/schemas/Name'
                clientCompanyId:
                  $ref: '#/components/schemas/Uuid'
                workLocationId:
                  $ref: '#/components/schemas/NullableUuid'
                startDate:
                  $ref: '#/components/schemas/Date'
                endDate:
                  $ref: '#/components/schemas/NullableDate'
                budgetHours:
                  $ref: '#/components/schemas/ProjectBudgetHours'
                status:
                  $ref: '#/components/schemas/ProjectStatus'
                purchaseOrderNumber:
                  $ref: '#/components/schemas/ProjectPurchaseOrderNumber'
      responses:
        '201':
          $ref: '#/components/responses/ProjectResult'
        default:
          $ref: '#/components/responses/Problem'
  /projects/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getProject
      summary: Read a project
      tags:
        - projects
      x-access: employee
      responses:
        '200':
          $ref: '#/components/responses/ProjectResult'
        default:
          $ref: '#/components/responses/Problem'
    patch:
      operationId: updateProject
      summary: Change a project
      description: >
        The codes of `createProject`, and 422 `project_excludes_assignment` when
        an assignment would

        start outside the new dates. Any status but `active` blocks new entries
        and clock-ins, and

        keeps the recorded ones.
      tags:
        - projects
      x-access:
        - manage_projects
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                code:
                  $ref: '#/components/schemas/Name'
                name:
                  $ref: '#/components/schemas/Name'
                clientCompanyId:
                  $ref: '#/components/schemas/Uuid'
                workLocationId:
                  $ref: '#/components/schemas/NullableUuid'
                startDate:
                  $ref: '#/components/schemas/Date'
                endDate:
                  $ref: '#/components/schemas/NullableDate'
                budgetHours:
                  $ref: '#/components/schemas/ProjectBudgetHours'
                status:
                  $ref: '#/components/schemas/ProjectStatus'
                purchaseOrderNumber:
                  $ref: '#/components/schemas/ProjectPurchaseOrderNumber'
      responses:
        '200':
          $ref: '#/components/responses/ProjectResult'
        default:
          $ref: '#/components/responses/Problem'
    delete:
      operationId: deleteProject
      summary: Delete a project that has no assignments, hours or tasks
      description: 409 `project_in_use`.
      tags:
        - projects
      x-access:
        - manage_projects
      responses:
        '204':
          description: The project is deleted.
        default:
          $ref: '#/components/responses/Problem'
  /projects/{id}/performance:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getProjectPerformance
      summary: Read a project's hours against its budget
      tags:
        - projects
      x-access:
        - read_firm_records
      parameters:
        - name: weekCount
          in: query
          description: How many of the latest weeks with hours to return, 26 when absent.
          schema:
            type: integer
            minimum: 8
            maximum: 200
      responses:
        '200':
          description: The performance.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProjectPerformance'
        default:
          $ref: '#/components/responses/Problem'
  /public-holidays:
    get:
      operationId: listPublicHolidays
      summary: Propose a calendar's public holidays for one year
      description: A holiday that is observed on another day is proposed on both.
        Nothing is stored.
      tags:
        - organization
      x-access:
        - manage_organization
      parameters:
        - name: calendar
          in: query
          required: true
          schema:
            type: string
            maxLength: 10
            example: DE-BY
        - $ref: '#/components/parameters/HolidayYear'
      responses:
        '200':
          $ref: '#/components/responses/ProposedHolidays'
        default:
          $ref: '#/components/responses/Problem'
  /push-tokens:
    post:
      operationId: registerPushToken
      summary: Register the phone of the caller's session for push
      description: >
        The token replaces the session's previous one, leaves any other session
        that had it, and is

        removed when the session ends.
      tags:
        - notifications
      x-access: employee
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required:
                - platform
                - token
                - appId
              properties:
                platform:
                  $ref: '#/components/schemas/PushPlatform'
                token:
                  type: string
                  description: The native APNs or FCM device token.
                  pattern: ^[A-Za-z0-9_:-]+$
                  maxLength: 1024
                appId:
                  type: string
                  description: The iOS bundle identifier or the Android package name.
                  pattern: ^[A-Za-z0-9_.-]+$
                  maxLength: 200
      responses:
        '204':
          description: The token is registered.
        default:
          $ref: '#/components/responses/Problem'
  /readyz:
    get:
      operationId: getReadiness
      summary: Report that the database answers
      tags:
        - operation
      x-access: public
      security: []
      responses:
        '200':
          $ref: '#/components/responses/Health'
        default:
          $ref: '#/components/responses/Problem'
  /reminders:
    post:
      operationId: remindMissingReports
      summary: Remind everyone on the caller's list of missing reports
      description: >
        A person gets at most one such reminder per week and day. 422
        `week_not_started`.
      tags:
        - notifications
      x-access:
        - decide_reports
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required:
                - weekStart
              properties:
                weekStart:
                  $ref: '#/components/schemas/Date'
      responses:
        '200':
          description: The outcome.
          content:
            application/json:
              schema:
                type: object
                required:
                  - missingCount
                  - remindedCount
                properties:
                  missingCount:
                    type: integer
                  remindedCount:
                    type: integer
                    description: Leaves out those already reminded today and those who switched
                      reminders off.
        default:
          $ref: '#/components/responses/Problem'
  /schedule-board:
    get:
      operationId: getScheduleBoard
      summary: List the employees of one week with their shifts, by name
      description: 422 `validation_failed` when `weekStart` is not a Monday.
      tags:
        - schedule
      x-access:
        - read_firm_records
      parameters:
        - name: weekStart
          in: query
          description: A Monday. The current week when absent.
          schema:
            $ref: '#/components/schemas/Date'
        - name: clientCompanyId
          in: query
          description: Employees who are assigned to this client during the week.
          schema:
            $ref: '#/components/schemas/Uuid'
        - $ref: '#/components/parameters/ProjectId'
        - name: workingNow
          in: query
          description: Whether the employee has a shift that has been open for at most 16
            hours.
          schema:
            type: boolean
        - name: unassigned
          in: query
          description: Whether the employee has no assignment during the week.
          schema:
            type: boolean
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of the board.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ScheduleBoard'
        default:
          $ref: '#/components/responses/Problem'
  /shift-corrections:
    post:
      operationId: createShiftCorrection
      summary: Correct one of the caller's shifts, or add a missing one
      description: >
        The recorded events stay. The week must be a draft or rejected, except
        to end an open shift.

        409 `report_locked`, `shift_overlap` or `id_conflict`; 422
        `end_not_after_start`,

        `shift_too_long` (over 25 h), `breaks_exceed_shift`, `event_in_future`,
        `project_not_active` or

        `not_assigned`.
      tags:
        - clock
      x-access: employee
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ShiftCorrectionInput'
      responses:
        '200':
          description: A replay, which changed nothing.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ShiftCorrection'
        '201':
          description: The correction.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ShiftCorrection'
        default:
          $ref: '#/components/responses/Problem'
  /shifts:
    get:
      operationId: listShifts
      summary: List shifts with their events and corrections, newest first
      description: >
        Without `employeeId`, the caller's own. `from` and `to` apply to
        `workDate`. An open shift

        is always its owner's newest.
      tags:
        - clock
      x-access: employee
      parameters:
        - $ref: '#/components/parameters/EmployeeId'
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: '#/components/schemas/Shift'
                  nextCursor:
                    type: string
                    nullable: true
        default:
          $ref: '#/components/responses/Problem'
  /task-comments:
    get:
      operationId: listTaskComments
      summary: List the comments on readable tasks, the latest first
      tags:
        - tasks
      x-access:
        - view_tasks
      parameters:
        - name: authorId
          in: query
          schema:
            $ref: '#/components/schemas/Uuid'
        - name: taskId
          in: query
          schema:
            $ref: '#/components/schemas/Uuid'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TaskCommentPage'
        default:
          $ref: '#/components/responses/Problem'
    post:
      operationId: createTaskComment
      summary: Comment on a readable task
      description: >
        Send an `id` to make a retry harmless: a replay answers 200 and changes
        nothing. 409

        `task_comment_id_taken` when the id belongs to another author or task.
      tags:
        - tasks
      x-access:
        - view_tasks
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required:
                - taskId
                - body
              properties:
                id:
                  $ref: '#/components/schemas/Uuid'
                taskId:
                  $ref: '#/components/schemas/Uuid'
                body:
                  $ref: '#/components/schemas/TaskCommentBody'
      responses:
        '200':
          $ref: '#/components/responses/TaskCommentResult'
        '201':
          $ref: '#/components/responses/TaskCommentResult'
        default:
          $ref: '#/components/responses/Problem'
  /task-comments/{id}:
    patch:
      operationId: updateTaskComment
      summary: Edit one's own comment
      tags:
        - tasks
      x-access:
        - view_tasks
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required:
                - body
              properties:
                body:
                  $ref: '#/components/schemas/TaskCommentBody'
      responses:
        '200':
          $ref: '#/components/responses/TaskCommentResult'
        default:
          $ref: '#/components/responses/Problem'
  /tasks:
    get:
      operationId: listTasks
      summary: List the tasks that the caller may read
      description: >
        Managers read the firm's tasks; everyone else their own and those of
        their projects. Open

        tasks come first, by due date, then done tasks, the latest first.
        `search` covers the title,

        project and assignee. `from` and `to` bound the due date.
      tags:
        - tasks
      x-access:
        - view_tasks
      parameters:
        - $ref: '#/components/parameters/ProjectId'
        - name: assigneeId
          in: query
          schema:
            $ref: '#/components/schemas/Uuid'
        - name: unassigned
          in: query
          schema:
            type: boolean
        - name: status
          in: query
          schema:
            $ref: '#/components/schemas/TaskStatus'
        - name: open
          in: query
          description: True for every status but `done`.
          schema:
            type: boolean
        - name: overdue
          in: query
          schema:
            type: boolean
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TaskPage'
        default:
          $ref: '#/components/responses/Problem'
    post:
      operationId: createTask
      summary: Create a task
      description: >
        The status `done` sets `percent` to 100. 422
        `task_assignee_not_on_project` for anyone whom

        `listTaskAssignees` does not list.
      tags:
        - tasks
      x-access:
        - manage_tasks
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required:
                - projectId
                - title
              properties:
                projectId:
                  $ref: '#/components/schemas/Uuid'
                assigneeId:
                  $ref: '#/components/schemas/NullableUuid'
                title:
                  $ref: '#/components/schemas/Name'
                description:
                  $ref: '#/components/schemas/TaskDescription'
                dueDate:
                  $ref: '#/components/schemas/NullableDate'
                estimateHours:
                  $ref: '#/components/schemas/TaskEstimateHours'
                percent:
                  $ref: '#/components/schemas/TaskPercent'
                status:
                  $ref: '#/components/schemas/TaskStatus'
      responses:
        '201':
          $ref: '#/components/responses/TaskResult'
        default:
          $ref: '#/components/responses/Problem'
  /tasks/assignees:
    get:
      operationId: listTaskAssignees
      summary: List the people to whom a project's tasks can be assigned
      description: Active employees with a current or future assignment to the
        project, by name.
      tags:
        - tasks
      x-access:
        - manage_tasks
      parameters:
        - name: projectId
          in: query
          required: true
          schema:
            $ref: '#/components/schemas/Uuid'
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: '#/components/schemas/TaskAssignee'
                  nextCursor:
                    type: string
                    nullable: true
        default:
          $ref: '#/components/responses/Problem'
  /tasks/progress:
    get:
      operationId: listTaskProgress
      summary: Count each project's tasks by status and assignee
      description: >
        Lists the projects that have tasks, by name with closed projects last,
        or the project

        `projectId`. `search` covers the project's name and code, and does not
        affect `totals`.
      tags:
        - tasks
      x-access:
        - manage_tasks
      parameters:
        - $ref: '#/components/parameters/ProjectId'
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TaskProgressPage'
        default:
          $ref: '#/components/responses/Problem'
  /tasks/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getTask
      summary: Read a task
      tags:
        - tasks
      x-access:
        - view_tasks
      responses:
        '200':
          $ref: '#/components/responses/TaskResult'
        default:
          $ref: '#/components/responses/Problem'
    patch:
      operationId: updateTask
      summary: Change a task
      description: >
        A manager changes any field, the assignee `status` and `percent`;
        anything else is 403. The

        status `done` sets `percent` to 100. 409 `task_done` for a lower
        `percent` without `status`

        on a done task; 422 `task_assignee_not_on_project` when the assignee or
        project changes.
      tags:
        - tasks
      x-access:
        - view_tasks
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                projectId:
                  $ref: '#/components/schemas/Uuid'
                assigneeId:
                  $ref: '#/components/schemas/NullableUuid'
                title:
                  $ref: '#/components/schemas/Name'
                description:
                  $ref: '#/components/schemas/TaskDescription'
                dueDate:
                  $ref: '#/components/schemas/NullableDate'
                estimateHours:
                  $ref: '#/components/schemas/TaskEstimateHours'
                percent:
                  $ref: '#/components/schemas/TaskPercent'
                status:
                  $ref: '#/components/schemas/TaskStatus'
      responses:
        '200':
          $ref: '#/components/responses/TaskResult'
        default:
          $ref: '#/components/responses/Problem'
    delete:
      operationId: deleteTask
      summary: Delete a task with its comments
      tags:
        - tasks
      x-access:
        - manage_tasks
      responses:
        '204':
          description: Deleted.
        default:
          $ref: '#/components/responses/Problem'
  /time-entries:
    get:
      operationId: listTimeEntries
      summary: List the entries that the caller may read, oldest date first
      tags:
        - timesheet
      x-access: employee
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - $ref: '#/components/parameters/EmployeeId'
        - $ref: '#/components/parameters/ProjectId'
        - name: reportId
          in: query
          schema:
            $ref: '#/components/schemas/Uuid'
        - name: workDate
          in: query
          schema:
            $ref: '#/components/schemas/Date'
        - name: billable
          in: query
          schema:
            type: boolean
      responses:
        '200':
          description: One page of entries.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimeEntryPage'
        default:
          $ref: '#/components/responses/Problem'
    post:
      operationId: createTimeEntry
      summary: Record the caller's hours on a project and date
      description: >
        The first entry of a week creates its draft report. An `id` that the
        caller has already

        created answers 200 and changes nothing, even if that entry was edited,
        deleted or

        submitted since. 409 `report_locked`; 422 `project_not_active`,
        `not_assigned`,

        `date_too_far_ahead` (after Sunday of the current week in the project's
        time zone) or

        `daily_hours_exceeded`.
      tags:
        - timesheet
      x-access: employee
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TimeEntryCreation'
      responses:
        '200':
          $ref: '#/components/responses/TimeEntry'
        '201':
          $ref: '#/components/responses/TimeEntry'
        default:
          $ref: '#/components/responses/Problem'
  /time-entries/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getTimeEntry
      summary: Read an entry
      tags:
        - timesheet
      x-access: employee
      responses:
        '200':
          $ref: '#/components/responses/TimeEntry'
        default:
          $ref: '#/components/responses/Problem'
    patch:
      operationId: updateTimeEntry
      summary: Change one of the caller's entries
      description: >
        A `mutationId` that was already applied answers 200 and changes nothing.
        Eligibility is

        checked when the project or date changes or the hours rise. The errors
        are those of

        creating an entry.
      tags:
        - timesheet
      x-access: employee
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TimeEntryUpdate'
      responses:
        '200':
          $ref: '#/components/responses/TimeEntry'
        default:
          $ref: '#/components/responses/Problem'
    delete:
      operationId: deleteTimeEntry
      summary: Delete one of the caller's entries
      description: Deleting it again also answers 204. 409 `report_locked`.
      tags:
        - timesheet
      x-access: employee
      responses:
        '204':
          description: The entry is deleted.
        default:
          $ref: '#/components/responses/Problem'
  /time-reports:
    get:
      operationId: listTimeReports
      summary: List the reports that the caller may read, newest week first
      description: '`from` and `to` select the weeks that overlap the range; `search`
        matches the employee.'
      tags:
        - timesheet
      x-access: employee
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - $ref: '#/components/parameters/EmployeeId'
        - name: weekStart
          in: query
          schema:
            $ref: '#/components/schemas/Date'
        - name: status
          in: query
          schema:
            $ref: '#/components/schemas/TimeReportStatus'
        - name: decidedBy
          in: query
          schema:
            $ref: '#/components/schemas/Uuid'
      responses:
        '200':
          description: One page of reports.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimeReportPage'
        default:
          $ref: '#/components/responses/Problem'
    post:
      operationId: createTimeReport
      summary: Create the caller's empty draft for a week
      description: >
        A week that has a report answers 200 with it and changes nothing. The
        first entry of a week

        creates its report too, so this is needed only to attach a file before
        then. 422

        `week_start_not_monday`, or `date_too_far_ahead` after the current week
        in the firm's time zone.
      tags:
        - timesheet
      x-access: employee
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required:
                - weekStart
              properties:
                weekStart:
                  $ref: '#/components/schemas/Date'
      responses:
        '200':
          $ref: '#/components/responses/TimeReport'
        '201':
          $ref: '#/components/responses/TimeReport'
        default:
          $ref: '#/components/responses/Problem'
  /time-reports/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getTimeReport
      summary: Read a report with its entries, clocked time and deviation warnings
      tags:
        - timesheet
      x-access: employee
      responses:
        '200':
          description: The report.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimeReportDetail'
        default:
          $ref: '#/components/responses/Problem'
    patch:
      operationId: updateTimeReport
      summary: Correct the comment of the caller's rejection
      description: >
        The comment is the only field that can be set: entries make the total,
        and `submit`,

        `approve` and `reject` change the status. 409 `report_not_rejected`.
      tags:
        - timesheet
      x-access:
        - decide_reports
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                comment:
                  type: string
                  minLength: 1
                  maxLength: 5000
      responses:
        '200':
          $ref: '#/components/responses/TimeReport'
        default:
          $ref: '#/components/responses/Problem'
  /time-reports/{id}/approve:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: approveTimeReport
      summary: Approve a submitted report, which locks it and counts its hours as used
      description: >
        403 `own_report`; 409 `report_not_submitted`, `report_already_decided`,
        or `report_changed`

        when `version` is not the report's.
      tags:
        - approvals
      x-access:
        - decide_reports
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required:
                - version
              properties:
                version:
                  $ref: '#/components/schemas/DisplayedReportVersion'
      responses:
        '200':
          $ref: '#/components/responses/TimeReport'
        default:
          $ref: '#/components/responses/Problem'
  /time-reports/{id}/attachments:
    post:
      operationId: createAttachment
      summary: Attach a photo or PDF to one of the caller's reports, in any status
      description: >
        The content must be PDF, JPEG, PNG, HEIC, HEIF, AVIF or WebP, whatever
        its name and declared

        type. 413 above 10 MiB. 422 `attachment_empty`,
        `attachment_type_unsupported`, or

        `attachment_limit_reached` past 20 files a report.
      tags:
        - attachments
      x-access: employee
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required:
                - file
              properties:
                file:
                  type: string
                  format: binary
      responses:
        '200':
          description: The report already has a file with this content. Nothing was stored.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Attachment'
        '201':
          description: The attachment.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Attachment'
        default:
          $ref: '#/components/responses/Problem'
  /time-reports/{id}/non-working-days:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listReportNonWorkingDays
      summary: List the non-working days on which a report has entries
      tags:
        - approvals
      x-access: employee
      responses:
        '200':
          description: At most seven days, by date.
          content:
            application/json:
              schema:
                type: object
                required:
                  - days
                properties:
                  days:
                    type: array
                    items:
                      $ref: '#/components/schemas/ReportNonWorkingDay'
        default:
          $ref: '#/components/responses/Problem'
  /time-reports/{id}/reject:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: rejectTimeReport
      summary: Return a submitted report to its owner with a comment
      description: The errors are those of approving a report.
      tags:
        - approvals
      x-access:
        - decide_reports
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required:
                - version
                - comment
              properties:
                version:
                  $ref: '#/components/schemas/DisplayedReportVersion'
                comment:
                  type: string
                  minLength: 1
                  maxLength: 5000
      responses:
        '200':
          $ref: '#/components/responses/TimeReport'
        default:
          $ref: '#/components/responses/Problem'
  /time-reports/{id}/submit:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: submitTimeReport
      summary: Submit one of the caller's draft or rejected reports
      description: Clears an earlier rejection. 409 `report_locked`; 422 `report_empty`.
      tags:
        - timesheet
      x-access: employee
      responses:
        '200':
          $ref: '#/components/responses/TimeReport'
        default:
          $ref: '#/components/responses/Problem'
  /unbilled-hours:
    get:
      operationId: listUnbilledHours
      summary: List, per client, the approved billable hours that are on no timesheet
      tags:
        - billing
      x-access:
        - manage_billing
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page, by the client's name.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnbilledHoursPage'
        default:
          $ref: '#/components/responses/Problem'
  /work-locations:
    get:
      operationId: listWorkLocations
      summary: List work locations by name
      description: Managers and HR read all, others those of their assignments.
      tags:
        - organization
      x-access: employee
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/NameFilter'
        - name: clientCompanyId
          in: query
          schema:
            $ref: '#/components/schemas/Uuid'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkLocationPage'
        default:
          $ref: '#/components/responses/Problem'
    post:
      operationId: createWorkLocation
      summary: Add a work location
      description: Set `latitude` and `longitude` together. `radiusM` is 300 when absent.
      tags:
        - organization
      x-access:
        - manage_organization
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/WorkLocationInput'
      responses:
        '201':
          description: The work location.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkLocation'
        default:
          $ref: '#/components/responses/Problem'
  /work-locations/{id}:
    get:
      operationId: getWorkLocation
      summary: Read a work location
      tags:
        - organization
      x-access: employee
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The work location.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkLocation'
        default:
          $ref: '#/components/responses/Problem'
    patch:
      operationId: updateWorkLocation
      summary: Change a work location
      description: >
        409 `in_use_by_projects` for a change of `clientCompanyId` while a
        project uses the

        location.
      tags:
        - organization
      x-access:
        - manage_organization
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/WorkLocationPatch'
      responses:
        '200':
          description: The work location.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkLocation'
        default:
          $ref: '#/components/responses/Problem'
    delete:
      operationId: deleteWorkLocation
      summary: Delete a work location that nothing uses
      description: 409 `in_use_by_projects`, `in_use_by_holidays` or `in_use`.
      tags:
        - organization
      x-access:
        - manage_organization
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: Deleted.
        default:
          $ref: '#/components/responses/Problem'
  /work-periods:
    get:
      operationId: listWorkPeriods
      summary: List work periods by name
      description: >
        Managers and HR read all, others their default one and those of their
        assignments.
      tags:
        - organization
      x-access: employee
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/NameFilter'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkPeriodPage'
        default:
          $ref: '#/components/responses/Problem'
    post:
      operationId: createWorkPeriod
      summary: Add a work period
      description: A period whose end is not after its start runs overnight. 422
        `break_too_long`.
      tags:
        - organization
      x-access:
        - manage_organization
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/WorkPeriodInput'
      responses:
        '201':
          description: The work period.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkPeriod'
        default:
          $ref: '#/components/responses/Problem'
  /work-periods/{id}:
    get:
      operationId: getWorkPeriod
      summary: Read a work period
      tags:
        - organization
      x-access: employee
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The work period.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkPeriod'
        default:
          $ref: '#/components/responses/Problem'
    patch:
      operationId: updateWorkPeriod
      summary: Change a work period
      description: 422 `break_too_long`.
      tags:
        - organization
      x-access:
        - manage_organization
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/WorkPeriodPatch'
      responses:
        '200':
          description: The work period.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkPeriod'
        default:
          $ref: '#/components/responses/Problem'
    delete:
      operationId: deleteWorkPeriod
      summary: Delete a work period that nothing uses
      description: 409 `in_use_by_assignments`, `in_use_by_employees` or `in_use`.
      tags:
        - organization
      x-access:
        - manage_organization
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: Deleted.
        default:
          $ref: '#/components/responses/Problem'
components:
  securitySchemes:
    accessToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
  parameters:
    CsvDecimalMark:
      name: decimalMark
      in: query
      description: >
        For CSV. `point` gives `1250.25` between commas, `comma` gives `1250,25`
        between

        semicolons. When absent: `point` for an account in English, else
        `comma`.
      schema:
        $ref: '#/components/schemas/DecimalMark'
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema:
        type: string
        maxLength: 4000
    EmployeeId:
      name: employeeId
      in: query
      schema:
        $ref: '#/components/schemas/Uuid'
    From:
      name: from
      in: query
      description: Inclusive.
      schema:
        $ref: '#/components/schemas/Date'
    HolidayYear:
      name: year
      in: query
      required: true
      schema:
        type: integer
        minimum: 2000
        maximum: 2100
    Id:
      name: id
      in: path
      required: true
      schema:
        $ref: '#/components/schemas/Uuid'
    Limit:
      name: limit
      in: query
      description: Rows per page, 50 when absent.
      schema:
        type: integer
        minimum: 1
        maximum: 200
    NameFilter:
      name: name
      in: query
      description: In any letter case.
      schema:
        $ref: '#/components/schemas/Name'
    PayrollFrom:
      name: from
      in: query
      required: true
      description: Inclusive.
      schema:
        $ref: '#/components/schemas/Date'
    PayrollTo:
      name: to
      in: query
      required: true
      description: Inclusive.
      schema:
        $ref: '#/components/schemas/Date'
    ProjectId:
      name: projectId
      in: query
      schema:
        $ref: '#/components/schemas/Uuid'
    Search:
      name: search
      in: query
      description: Text to find, ignoring case and accents.
      schema:
        type: string
        maxLength: 200
    To:
      name: to
      in: query
      description: Inclusive.
      schema:
        $ref: '#/components/schemas/Date'
  responses:
    AssignmentResult:
      description: The assignment.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Assignment'
    ClientTimesheet:
      description: The timesheet.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/ClientTimesheet'
    DeletionRequest:
      description: The deletion request.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/DeletionRequest'
    ExportFile:
      description: The file, with the media type of its format.
      headers:
        Content-Disposition:
          required: true
          schema:
            type: string
      content:
        '*/*':
          schema:
            type: string
            format: binary
    Health:
      description: The check passed.
      content:
        application/json:
          schema:
            type: object
            required:
              - status
            properties:
              status:
                type: string
    LeaveRequest:
      description: The leave request.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/LeaveRequest'
    Me:
      description: The caller.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Me'
    Problem:
      description: >
        400 malformed, 401 unauthenticated, 403 not allowed, 404 missing or
        another firm's,

        409 state conflict, 413 too large, 422 validation or business rule, 429
        throttled,

        503 database unavailable.
      content:
        application/problem+json:
          schema:
            $ref: '#/components/schemas/Problem'
    ProjectResult:
      description: The project.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Project'
    ProposedHolidays:
      description: One item per date, in order.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/HolidayProposal'
    TaskCommentResult:
      description: The comment.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/TaskComment'
    TaskResult:
      description: The task.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Task'
    TimeEntry:
      description: The entry.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/TimeEntry'
    TimeReport:
      description: The report.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/TimeReport'
    Tokens:
      description: An access token for 15 minutes and a refresh token for 90 days.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Tokens'
  schemas:
    AdminSummary:
      type: object
      required:
        - employeeCount
        - invitedEmployeeCount
        - clientCompanyCount
        - workLocationCount
        - workPeriodCount
        - holidayCount
        - projectCount
        - assignmentCount
        - openDeletionRequestCount
      properties:
        employeeCount:
          type: integer
          description: Active employees.
        invitedEmployeeCount:
          type: integer
          description: Active employees who have not accepted their invite.
        clientCompanyCount:
          type: integer
          description: Active clients.
        workLocationCount:
          type: integer
        workPeriodCount:
          type: integer
        holidayCount:
          type: integer
          description: In the firm's current year.
        projectCount:
          type: integer
        assignmentCount:
          type: integer
        openDeletionRequestCount:
          type: integer
    ApprovalGroup:
      type: object
      required:
        - waitingCount
        - cleanReports
        - cleanHours
      properties:
        waitingCount:
          type: integer
        cleanReports:
          type: array
          description: The first 500 reports without warnings, ready for `POST
            /approvals/bulk`.
          items:
            $ref: '#/components/schemas/BulkApprovalItem'
        cleanHours:
          type: number
          description: The total of `cleanReports`.
          x-go-type: hours.Amount
    ApprovalSummary:
      type: object
      required:
        - ownPeople
        - others
      properties:
        ownPeople:
          $ref: '#/components/schemas/ApprovalGroup'
        others:
          $ref: '#/components/schemas/ApprovalGroup'
    Assignment:
      type: object
      description: >
        An assignment stops on its `endDate` or on its project's, whichever is
        earlier.

        `hourlyRate` is present for managers only.
      required:
        - id
        - projectId
        - projectName
        - projectCode
        - employeeId
        - employeeName
        - startDate
        - endDate
        - role
        - workPeriodId
        - workPeriodName
      properties:
        id:
          $ref: '#/components/schemas/Uuid'
        projectId:
          $ref: '#/components/schemas/Uuid'
        projectName:
          type: string
        projectCode:
          type: string
        employeeId:
          $ref: '#/components/schemas/Uuid'
        employeeName:
          type: string
        startDate:
          $ref: '#/components/schemas/Date'
        endDate:
          $ref: '#/components/schemas/NullableDate'
        role:
          type: string
        workPeriodId:
          $ref: '#/components/schemas/Uuid'
        workPeriodName:
          type: string
        hourlyRate:
          type: string
          nullable: true
          example: '90.50'
    AssignmentEmployeeIds:
      type: array
      minItems: 1
      maxItems: 500
      uniqueItems: true
      items:
        $ref: '#/components/schemas/Uuid'
    AssignmentHourlyRate:
      type: string
      nullable: true
      description: In the firm's currency, and no finer than its minor unit.
      pattern: ^[0-9]{1,9}(\.[0-9]{1,6})?$
      example: '90.50'
    AssignmentLeave:
      type: object
      required:
        - employeeId
        - employeeName
        - startDate
        - endDate
        - approved
      properties:
        employeeId:
          $ref: '#/components/schemas/Uuid'
        employeeName:
          type: string
        startDate:
          $ref: '#/components/schemas/Date'
        endDate:
          $ref: '#/components/schemas/Date'
        approved:
          type: boolean
    AssignmentOverlap:
      type: object
      required:
        - assignmentId
        - employeeId
        - employeeName
        - projectName
        - firstDate
      properties:
        assignmentId:
          $ref: '#/components/schemas/Uuid'
        employeeId:
          $ref: '#/components/schemas/Uuid'
        employeeName:
          type: string
        projectName:
          type: string
        firstDate:
          $ref: '#/components/schemas/Date'
    AssignmentPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Assignment'
        nextCursor:
          type: string
          nullable: true
    AssignmentWarnings:
      type: object
      required:
        - overlaps
        - leave
        - uncoveredHours
      properties:
        overlaps:
          type: array
          description: Other assignments with a shift at the same time as one of the
            planned shifts.
          items:
            $ref: '#/components/schemas/AssignmentOverlap'
        leave:
          type: array
          description: Approved and pending leave within the planned dates.
          items:
            $ref: '#/components/schemas/AssignmentLeave'
        uncoveredHours:
          type: number
          description: Hours recorded on `assignmentId` that no assignment would cover.
            They stay recorded.
          x-go-type: hours.Amount
    Attachment:
      type: object
      required:
        - id
        - reportId
        - employeeId
        - weekStart
        - fileName
        - contentType
        - byteCount
        - createdAt
      properties:
        id:
          $ref: '#/components/schemas/Uuid'
        reportId:
          $ref: '#/components/schemas/Uuid'
        employeeId:
          $ref: '#/components/schemas/Uuid'
        weekStart:
          $ref: '#/components/schemas/Date'
        fileName:
          type: string
          description: The uploaded name, with the extension of its content.
        contentType:
          type: string
          description: Detected from the content.
          example: image/heic
        byteCount:
          type: integer
        createdAt:
          type: string
          format: date-time
    AttachmentPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Attachment'
        nextCursor:
          type: string
          nullable: true
    AuditAction:
      type: string
      enum:
        - created
        - updated
        - deleted
        - submitted
        - approved
        - rejected
        - cancelled
        - corrected
        - deactivated
        - reactivated
        - anonymized
    AuditChange:
      type: object
      description: >
        Values are text, and roles are joined with commas. The values of
        `fullName`, `employeeNo`,

        `email` and `phone` are never recorded. Where a value is an id,
        `fromName` or `toName` is

        the name of its row, or null when the row has been deleted.
      required:
        - field
        - from
        - to
        - fromName
        - toName
      properties:
        field:
          $ref: '#/components/schemas/AuditField'
        from:
          type: string
          nullable: true
        to:
          type: string
          nullable: true
        fromName:
          type: string
          nullable: true
        toName:
          type: string
          nullable: true
    AuditEntity:
      type: string
      enum:
        - employee
        - assignment
        - time_entry
        - time_report
        - shift
        - leave_request
        - deletion_request
    AuditEvent:
      type: object
      description: >
        `projectName`, `startDate`, `endDate` and `timeZone` describe the
        changed row as it is now,

        and are null where it has none.
      required:
        - id
        - createdAt
        - actorId
        - actorName
        - employeeId
        - employeeName
        - entity
        - entityId
        - action
        - projectName
        - startDate
        - endDate
        - timeZone
        - changes
      properties:
        id:
          $ref: '#/components/schemas/Uuid'
        createdAt:
          type: string
          format: date-time
        actorId:
          $ref: '#/components/schemas/Uuid'
        actorName:
          type: string
        employeeId:
          $ref: '#/components/schemas/Uuid'
        employeeName:
          type: string
        entity:
          $ref: '#/components/schemas/AuditEntity'
        entityId:
          $ref: '#/components/schemas/Uuid'
        action:
          $ref: '#/components/schemas/AuditAction'
        projectName:
          type: string
          nullable: true
        startDate:
          $ref: '#/components/schemas/NullableDate'
        endDate:
          $ref: '#/components/schemas/NullableDate'
        timeZone:
          type: string
          nullable: true
        changes:
          type: array
          items:
            $ref: '#/components/schemas/AuditChange'
    AuditField:
      type: string
      enum:
        - fullName
        - employeeNo
        - email
        - phone
        - hireDate
        - roles
        - defaultWorkPeriodId
        - approverId
        - projectId
        - workDate
        - weekStart
        - startDate
        - endDate
        - startedAt
        - endedAt
        - breakMinutes
        - role
        - workPeriodId
        - hourlyRate
        - hours
        - totalHours
        - billable
        - description
        - status
        - comment
        - attachmentCount
    BillingAmount:
      type: string
      description: The sum of lines that are each rounded half up to the currency's
        minor unit.
      example: '67.89'
    BulkApprovalItem:
      type: object
      additionalProperties: false
      required:
        - id
        - version
      properties:
        id:
          $ref: '#/components/schemas/Uuid'
        version:
          $ref: '#/components/schemas/DisplayedReportVersion'
        requireNoWarnings:
          type: boolean
          description: Skips the report if it has a warning now. A late clock event can
            add one without changing `version`.
    BulkApprovalResult:
      type: object
      required:
        - id
        - status
        - code
        - employeeName
        - weekStart
      properties:
        id:
          $ref: '#/components/schemas/Uuid'
        status:
          $ref: '#/components/schemas/BulkApprovalStatus'
        code:
          type: string
          nullable: true
          description: Why the report was skipped.
        employeeName:
          type: string
          nullable: true
          description: Null for `not_found`.
        weekStart:
          $ref: '#/components/schemas/NullableDate'
    BulkApprovalStatus:
      type: string
      enum:
        - approved
        - skipped
    ClientCompany:
      type: object
      required:
        - id
        - firmId
        - name
        - taxId
        - notes
        - active
      properties:
        id:
          $ref: '#/components/schemas/Uuid'
        firmId:
          $ref: '#/components/schemas/Uuid'
        name:
          type: string
        taxId:
          type: string
          nullable: true
        notes:
          type: string
          nullable: true
        active:
          type: boolean
    ClientCompanyInput:
      type: object
      additionalProperties: false
      required:
        - name
      properties:
        name:
          $ref: '#/components/schemas/Name'
        taxId:
          type: string
          nullable: true
          maxLength: 200
        notes:
          type: string
          nullable: true
          maxLength: 5000
        active:
          type: boolean
    ClientCompanyPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/ClientCompany'
        nextCursor:
          type: string
          nullable: true
    ClientCompanyPatch:
      type: object
      additionalProperties: false
      properties:
        name:
          $ref: '#/components/schemas/Name'
        taxId:
          type: string
          nullable: true
          maxLength: 200
        notes:
          type: string
          nullable: true
          maxLength: 5000
        active:
          type: boolean
    ClientTimesheet:
      allOf:
        - $ref: '#/components/schemas/ClientTimesheetSummary'
        - type: object
          required:
            - projects
            - people
            - events
            - contacts
            - suggestedEmails
          properties:
            projects:
              type: array
              items:
                $ref: '#/components/schemas/ClientTimesheetProject'
            people:
              type: array
              items:
                $ref: '#/components/schemas/ClientTimesheetPerson'
            events:
              type: array
              description: Oldest first.
              items:
                $ref: '#/components/schemas/ClientTimesheetEvent'
            contacts:
              type: array
              description: The newest link of each address.
              items:
                $ref: '#/components/schemas/SignOffContact'
            suggestedEmails:
              type: array
              description: Who last got a timesheet of this client.
              items:
                type: string
    ClientTimesheetEvent:
      type: object
      required:
        - id
        - status
        - createdAt
        - actorName
        - contactEmail
        - comment
      properties:
        id:
          $ref: '#/components/schemas/Uuid'
        status:
          $ref: '#/components/schemas/ClientTimesheetStatus'
        createdAt:
          type: string
          format: date-time
        actorName:
          type: string
          description: The employee's or signer's name, else the contact's address.
        contactEmail:
          type: string
          nullable: true
        comment:
          type: string
          nullable: true
          description: A dispute's reason or an invoice's number.
    ClientTimesheetFormat:
      type: string
      enum:
        - pdf
        - xlsx
        - csv
    ClientTimesheetLine:
      type: object
      required:
        - entryId
        - workDate
        - employeeId
        - employeeName
        - projectId
        - projectCode
        - description
        - hours
        - hourlyRate
        - amount
      properties:
        entryId:
          $ref: '#/components/schemas/Uuid'
        workDate:
          $ref: '#/components/schemas/Date'
        employeeId:
          $ref: '#/components/schemas/Uuid'
        employeeName:
          type: string
        projectId:
          $ref: '#/components/schemas/Uuid'
        projectCode:
          type: string
        description:
          type: string
        hours:
          $ref: '#/components/schemas/Hours'
        hourlyRate:
          type: string
          nullable: true
        amount:
          type: string
          nullable: true
    ClientTimesheetLinePage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/ClientTimesheetLine'
        nextCursor:
          type: string
          nullable: true
    ClientTimesheetPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/ClientTimesheetSummary'
        nextCursor:
          type: string
          nullable: true
    ClientTimesheetPerson:
      type: object
      description: One employee's hours at one rate. Rate and amount are null for
        hours without a rate.
      required:
        - employeeId
        - employeeName
        - hours
        - hourlyRate
        - amount
      properties:
        employeeId:
          $ref: '#/components/schemas/Uuid'
        employeeName:
          type: string
        hours:
          $ref: '#/components/schemas/Hours'
        hourlyRate:
          type: string
          nullable: true
        amount:
          type: string
          nullable: true
    ClientTimesheetPreview:
      type: object
      required:
        - currency
        - lineCount
        - totalHours
        - totalAmount
        - billedHours
        - people
        - unapproved
        - missingRates
      properties:
        currency:
          type: string
        lineCount:
          type: integer
        totalHours:
          $ref: '#/components/schemas/Hours'
        totalAmount:
          $ref: '#/components/schemas/BillingAmount'
        billedHours:
          type: number
          x-go-type: hours.Amount
          description: Hours of the period that are on another timesheet.
        people:
          type: array
          items:
            $ref: '#/components/schemas/ClientTimesheetPerson'
        unapproved:
          type: array
          items:
            $ref: '#/components/schemas/UnapprovedHours'
        missingRates:
          type: array
          items:
            $ref: '#/components/schemas/MissingRate'
    ClientTimesheetProject:
      type: object
      required:
        - projectId
        - code
        - name
        - purchaseOrderNumber
      properties:
        projectId:
          $ref: '#/components/schemas/Uuid'
        code:
          type: string
        name:
          type: string
        purchaseOrderNumber:
          type: string
          nullable: true
    ClientTimesheetStatus:
      type: string
      enum:
        - draft
        - sent
        - signed
        - disputed
        - invoiced
        - void
    ClientTimesheetSummary:
      type: object
      required:
        - id
        - number
        - clientCompanyId
        - clientName
        - projectId
        - from
        - to
        - status
        - currency
        - lineCount
        - totalHours
        - unratedHours
        - totalAmount
        - createdAt
      properties:
        id:
          $ref: '#/components/schemas/Uuid'
        number:
          type: string
          example: TS-0042
        clientCompanyId:
          $ref: '#/components/schemas/Uuid'
        clientName:
          type: string
        projectId:
          $ref: '#/components/schemas/NullableUuid'
        from:
          $ref: '#/components/schemas/Date'
        to:
          $ref: '#/components/schemas/Date'
        status:
          $ref: '#/components/schemas/ClientTimesheetStatus'
        currency:
          type: string
        lineCount:
          type: integer
        totalHours:
          $ref: '#/components/schemas/Hours'
        unratedHours:
          type: number
          x-go-type: hours.Amount
          description: The part of `totalHours` without a rate.
        totalAmount:
          $ref: '#/components/schemas/BillingAmount'
        createdAt:
          type: string
          format: date-time
    ClockEvent:
      type: object
      required:
        - id
        - employeeId
        - shiftId
        - type
        - at
        - projectId
        - workDate
        - latitude
        - longitude
        - distanceM
        - noLocation
        - flags
        - syncedAt
      properties:
        id:
          $ref: '#/components/schemas/Uuid'
        employeeId:
          $ref: '#/components/schemas/Uuid'
        shiftId:
          $ref: '#/components/schemas/Uuid'
        type:
          $ref: '#/components/schemas/ClockEventType'
        at:
          type: string
          format: date-time
        projectId:
          $ref: '#/components/schemas/Uuid'
        workDate:
          $ref: '#/components/schemas/Date'
        latitude:
          type: number
          format: double
          nullable: true
        longitude:
          type: number
          format: double
          nullable: true
        distanceM:
          type: integer
          nullable: true
          description: Metres from the project's work location.
        noLocation:
          type: boolean
        flags:
          type: array
          description: Holds `corrected` when the event's shift has a correction.
          items:
            $ref: '#/components/schemas/ClockFlag'
        syncedAt:
          type: string
          format: date-time
    ClockEventInput:
      type: object
      additionalProperties: false
      required:
        - id
        - type
        - at
      properties:
        id:
          $ref: '#/components/schemas/Uuid'
        type:
          $ref: '#/components/schemas/ClockEventType'
        at:
          type: string
          format: date-time
        shiftId:
          type: string
          format: uuid
          nullable: true
          description: The id of the shift's clock-in. Without it, the event goes to the
            open shift.
        projectId:
          type: string
          format: uuid
          nullable: true
          description: Required for a clock-in. A later event has the project of its shift.
        latitude:
          type: number
          format: double
          nullable: true
          minimum: -90
          maximum: 90
        longitude:
          type: number
          format: double
          nullable: true
          minimum: -180
          maximum: 180
        mockLocation:
          type: boolean
          description: The device reports a simulated position.
    ClockEventResult:
      type: object
      required:
        - id
        - status
      properties:
        id:
          $ref: '#/components/schemas/Uuid'
        status:
          type: string
          enum:
            - created
            - duplicate
            - rejected
        code:
          type: string
    ClockEventType:
      type: string
      enum:
        - in
        - break_start
        - break_end
        - out
    ClockFlag:
      type: string
      enum:
        - no_location
        - outside_location
        - mock_location
        - clock_skew
        - corrected
    CodeRedemption:
      type: object
      additionalProperties: false
      required:
        - email
        - code
        - password
      properties:
        email:
          $ref: '#/components/schemas/Email'
        code:
          type: string
          description: In any letter case, with or without spaces and hyphens.
          minLength: 1
          maxLength: 64
        password:
          $ref: '#/components/schemas/Password'
    Currency:
      type: string
      format: currency
      description: ISO 4217 code.
      example: EUR
    Date:
      type: string
      format: date
      example: 2027-01-14
      x-go-type: calendar.Date
    DecimalMark:
      type: string
      enum:
        - point
        - comma
    DeletionRequest:
      type: object
      required:
        - id
        - employeeId
        - employeeName
        - status
        - createdAt
        - decidedBy
        - decidedByName
        - decidedAt
        - isLastHrAdministrator
      properties:
        id:
          $ref: '#/components/schemas/Uuid'
        employeeId:
          $ref: '#/components/schemas/Uuid'
        employeeName:
          type: string
        status:
          $ref: '#/components/schemas/DeletionRequestStatus'
        createdAt:
          type: string
          format: date-time
        decidedBy:
          $ref: '#/components/schemas/NullableUuid'
        decidedByName:
          type: string
          nullable: true
        decidedAt:
          type: string
          format: date-time
          nullable: true
        isLastHrAdministrator:
          type: boolean
          description: An approval is then refused.
    DeletionRequestStatus:
      type: string
      enum:
        - open
        - done
        - declined
    DisplayedReportVersion:
      type: integer
      description: The `version` of the report that the approver saw.
      minimum: 0
      maximum: 2147483647
    Email:
      type: string
      format: email
      maxLength: 254
      x-go-type: string
    Employee:
      type: object
      description: >
        Everyone reads the required fields. A manager also reads the number,
        work period and

        approver. HR and the employee read all fields.
      required:
        - id
        - firmId
        - fullName
        - active
        - anonymized
      properties:
        id:
          $ref: '#/components/schemas/Uuid'
        firmId:
          $ref: '#/components/schemas/Uuid'
        fullName:
          type: string
        active:
          type: boolean
        anonymized:
          type: boolean
        employeeNo:
          type: string
        defaultWorkPeriodId:
          $ref: '#/components/schemas/NullableUuid'
        defaultWorkPeriodName:
          type: string
          nullable: true
        approverId:
          $ref: '#/components/schemas/NullableUuid'
        approverName:
          type: string
          nullable: true
        authUid:
          $ref: '#/components/schemas/NullableUuid'
        email:
          type: string
        phone:
          type: string
          nullable: true
        hireDate:
          $ref: '#/components/schemas/Date'
        roles:
          type: array
          items:
            $ref: '#/components/schemas/Role'
        inviteStatus:
          $ref: '#/components/schemas/EmployeeInviteStatus'
    EmployeeDeactivationPreview:
      type: object
      required:
        - unsubmittedHours
        - openShiftStartedAt
        - approveeCount
      properties:
        unsubmittedHours:
          type: number
          description: In draft and rejected reports.
          x-go-type: hours.Amount
        openShiftStartedAt:
          type: string
          format: date-time
          nullable: true
        approveeCount:
          type: integer
          description: Active employees whose approver this is.
    EmployeeImport:
      type: object
      required:
        - columns
        - rows
      properties:
        columns:
          type: array
          items:
            $ref: '#/components/schemas/EmployeeImportColumn'
        rows:
          type: array
          items:
            $ref: '#/components/schemas/EmployeeImportRow'
    EmployeeImportAction:
      type: string
      enum:
        - create
        - update
        - unchanged
        - error
    EmployeeImportColumn:
      type: object
      required:
        - index
        - header
        - field
        - example
      properties:
        index:
          type: integer
        header:
          type: string
        field:
          $ref: '#/components/schemas/EmployeeImportField'
        example:
          type: string
          description: The column's first value.
    EmployeeImportDateOrder:
      type: string
      enum:
        - day_first
        - month_first
    EmployeeImportError:
      type: object
      required:
        - code
        - value
      properties:
        field:
          $ref: '#/components/schemas/EmployeeImportField'
        code:
          type: string
          x-go-type: string
          enum:
            - quote_invalid
            - extra_cells
            - column_missing
            - required
            - too_long
            - value_damaged
            - email_invalid
            - email_repeated
            - email_taken
            - employee_no_taken
            - date_invalid
            - date_order_ambiguous
            - role_unknown
            - last_hr_administrator
            - no_match
            - several_matches
            - approver_inactive
            - approver_is_self
        value:
          type: string
          description: The start of the cell's text.
    EmployeeImportField:
      type: string
      enum:
        - fullName
        - firstName
        - lastName
        - employeeNo
        - email
        - phone
        - hireDate
        - roles
        - approver
        - workPeriod
        - ignored
    EmployeeImportFormat:
      type: string
      enum:
        - csv
        - xlsx
    EmployeeImportRow:
      type: object
      required:
        - line
        - action
        - employee
        - changedFields
        - errors
      properties:
        line:
          type: integer
          description: The 1-based line of the file or row of the sheet.
        action:
          $ref: '#/components/schemas/EmployeeImportAction'
        employee:
          $ref: '#/components/schemas/EmployeeImportValues'
        changedFields:
          type: array
          items:
            $ref: '#/components/schemas/EmployeeImportField'
        errors:
          type: array
          items:
            $ref: '#/components/schemas/EmployeeImportError'
    EmployeeImportValues:
      type: object
      description: The employee after the import. A wrong row has the values that
        could be read.
      required:
        - id
        - fullName
        - employeeNo
        - email
        - phone
        - hireDate
        - roles
        - approverEmail
        - approverName
        - defaultWorkPeriodName
      properties:
        id:
          type: string
          format: uuid
          nullable: true
          description: Null for a new employee in a dry run.
        fullName:
          type: string
        employeeNo:
          type: string
        email:
          type: string
        phone:
          type: string
          nullable: true
        hireDate:
          $ref: '#/components/schemas/NullableDate'
        roles:
          type: array
          items:
            $ref: '#/components/schemas/Role'
        approverEmail:
          type: string
          nullable: true
        approverName:
          type: string
          nullable: true
        defaultWorkPeriodName:
          type: string
          nullable: true
    EmployeeInput:
      type: object
      additionalProperties: false
      required:
        - fullName
        - employeeNo
        - email
        - hireDate
      properties:
        fullName:
          $ref: '#/components/schemas/Name'
        employeeNo:
          $ref: '#/components/schemas/Name'
        email:
          $ref: '#/components/schemas/Email'
        phone:
          type: string
          nullable: true
          maxLength: 50
        hireDate:
          $ref: '#/components/schemas/Date'
        roles:
          $ref: '#/components/schemas/EmployeeRoles'
        defaultWorkPeriodId:
          $ref: '#/components/schemas/NullableUuid'
        approverId:
          $ref: '#/components/schemas/NullableUuid'
        active:
          type: boolean
    EmployeeInviteStatus:
      type: string
      enum:
        - sent
        - accepted
        - expired
        - mail_failed
    EmployeePage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Employee'
        nextCursor:
          type: string
          nullable: true
    EmployeePatch:
      type: object
      additionalProperties: false
      properties:
        fullName:
          $ref: '#/components/schemas/Name'
        employeeNo:
          $ref: '#/components/schemas/Name'
        email:
          $ref: '#/components/schemas/Email'
        phone:
          type: string
          nullable: true
          maxLength: 50
        hireDate:
          $ref: '#/components/schemas/Date'
        roles:
          $ref: '#/components/schemas/EmployeeRoles'
        defaultWorkPeriodId:
          $ref: '#/components/schemas/NullableUuid'
        approverId:
          $ref: '#/components/schemas/NullableUuid'
        active:
          type: boolean
    EmployeeRoles:
      type: array
      minItems: 1
      maxItems: 3
      uniqueItems: true
      items:
        $ref: '#/components/schemas/Role'
    FieldError:
      type: object
      required:
        - field
        - code
      properties:
        field:
          type: string
          description: Dotted path, such as `events.0.at`.
        code:
          type: string
          description: >
            `required`, `unknown_field`, `invalid_type`, `invalid_format`,
            `invalid_value`,

            `invalid_step`, `too_short`, `too_long`, `too_small`, `too_large`,
            `too_few`,

            `too_many`, or the code of a business rule.
    Firm:
      type: object
      required:
        - id
        - name
        - timeZone
        - currency
        - createdAt
      properties:
        id:
          $ref: '#/components/schemas/Uuid'
        name:
          type: string
        timeZone:
          type: string
        currency:
          type: string
        createdAt:
          type: string
          format: date-time
    FirmPatch:
      type: object
      additionalProperties: false
      properties:
        name:
          $ref: '#/components/schemas/Name'
        timeZone:
          $ref: '#/components/schemas/TimeZone'
        currency:
          $ref: '#/components/schemas/Currency'
    Holiday:
      type: object
      required:
        - id
        - firmId
        - date
        - name
        - workLocationId
        - workLocationName
      properties:
        id:
          $ref: '#/components/schemas/Uuid'
        firmId:
          $ref: '#/components/schemas/Uuid'
        date:
          $ref: '#/components/schemas/Date'
        name:
          type: string
        workLocationId:
          $ref: '#/components/schemas/NullableUuid'
        workLocationName:
          type: string
          nullable: true
          description: Null for the whole firm.
    HolidayCalendar:
      type: object
      required:
        - code
        - country
        - region
      properties:
        code:
          type: string
        country:
          type: string
          description: ISO 3166-1 alpha-2 code.
        region:
          type: string
          description: Empty for the whole country.
    HolidayImportInput:
      type: object
      additionalProperties: false
      required:
        - holidays
      properties:
        workLocationId:
          $ref: '#/components/schemas/NullableUuid'
        holidays:
          type: array
          minItems: 1
          maxItems: 500
          items:
            $ref: '#/components/schemas/HolidayImportItem'
    HolidayImportItem:
      type: object
      additionalProperties: false
      required:
        - date
        - name
      properties:
        date:
          $ref: '#/components/schemas/Date'
        name:
          $ref: '#/components/schemas/Name'
    HolidayImportResult:
      type: object
      required:
        - createdCount
      properties:
        createdCount:
          type: integer
    HolidayInput:
      type: object
      additionalProperties: false
      required:
        - date
        - name
      properties:
        date:
          $ref: '#/components/schemas/Date'
        name:
          $ref: '#/components/schemas/Name'
        workLocationId:
          $ref: '#/components/schemas/NullableUuid'
    HolidayPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Holiday'
        nextCursor:
          type: string
          nullable: true
    HolidayPatch:
      type: object
      additionalProperties: false
      properties:
        date:
          $ref: '#/components/schemas/Date'
        name:
          $ref: '#/components/schemas/Name'
        workLocationId:
          $ref: '#/components/schemas/NullableUuid'
    HolidayProposal:
      type: object
      required:
        - holidays
      properties:
        holidays:
          type: array
          items:
            $ref: '#/components/schemas/ProposedHoliday'
    Hours:
      type: number
      description: Exact to two decimals.
      x-go-type: hours.Amount
    Language:
      type: string
      enum:
        - en
        - pt-BR
        - es
    LeaveKind:
      type: string
      enum:
        - vacation
        - sick
        - other
    LeaveRequest:
      type: object
      description: >
        `kind` and `note` are null except for the owner, HR and, while it is
        pending, those who may

        decide it. `comment` is null except for the owner, HR and its author.
      required:
        - id
        - employeeId
        - employeeName
        - kind
        - startDate
        - endDate
        - workingDayCount
        - note
        - status
        - decidedBy
        - decidedByName
        - decidedAt
        - comment
        - createdAt
        - hasDecider
        - canDecide
        - canCancel
      properties:
        id:
          $ref: '#/components/schemas/Uuid'
        employeeId:
          $ref: '#/components/schemas/Uuid'
        employeeName:
          type: string
        kind:
          nullable: true
          allOf:
            - $ref: '#/components/schemas/LeaveKind'
        startDate:
          $ref: '#/components/schemas/Date'
        endDate:
          $ref: '#/components/schemas/Date'
        workingDayCount:
          type: integer
          description: Dates in the range that are working days without leave.
        note:
          type: string
          nullable: true
        status:
          $ref: '#/components/schemas/LeaveStatus'
        decidedBy:
          $ref: '#/components/schemas/NullableUuid'
        decidedByName:
          type: string
          nullable: true
        decidedAt:
          type: string
          format: date-time
          nullable: true
        comment:
          type: string
          nullable: true
        createdAt:
          type: string
          format: date-time
        hasDecider:
          type: boolean
          description: False when the employee has no approver and the firm no other
            manager.
        canDecide:
          type: boolean
        canCancel:
          type: boolean
    LeaveRequestPage:
      type: object
      required:
        - items
        - nextCursor
        - totalCount
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/LeaveRequest'
        nextCursor:
          type: string
          nullable: true
        totalCount:
          type: integer
          description: Rows on all pages.
    LeaveStatus:
      type: string
      enum:
        - pending
        - approved
        - rejected
        - cancelled
    Me:
      type: object
      required:
        - id
        - firmId
        - authUid
        - fullName
        - employeeNo
        - email
        - phone
        - hireDate
        - roles
        - defaultWorkPeriodId
        - approverId
        - approverName
        - active
        - anonymized
        - language
        - firm
        - permissions
      properties:
        id:
          $ref: '#/components/schemas/Uuid'
        firmId:
          $ref: '#/components/schemas/Uuid'
        authUid:
          $ref: '#/components/schemas/Uuid'
        fullName:
          type: string
        employeeNo:
          type: string
        email:
          type: string
        phone:
          type: string
          nullable: true
        hireDate:
          $ref: '#/components/schemas/Date'
        roles:
          type: array
          items:
            $ref: '#/components/schemas/Role'
        defaultWorkPeriodId:
          $ref: '#/components/schemas/NullableUuid'
        approverId:
          $ref: '#/components/schemas/NullableUuid'
        approverName:
          type: string
          nullable: true
        active:
          type: boolean
        anonymized:
          type: boolean
        language:
          $ref: '#/components/schemas/Language'
        firm:
          $ref: '#/components/schemas/Firm'
        permissions:
          type: array
          items:
            $ref: '#/components/schemas/Permission'
    MissingRate:
      type: object
      description: Hours that would be on the timesheet without an amount.
      required:
        - employeeId
        - employeeName
        - projectId
        - projectName
        - hours
      properties:
        employeeId:
          $ref: '#/components/schemas/Uuid'
        employeeName:
          type: string
        projectId:
          $ref: '#/components/schemas/Uuid'
        projectName:
          type: string
        hours:
          $ref: '#/components/schemas/Hours'
    MissingReport:
      type: object
      required:
        - employeeId
        - employeeName
        - weekStart
        - isOwnPeople
        - reportId
        - isRejected
        - totalHours
        - targetHours
      properties:
        employeeId:
          $ref: '#/components/schemas/Uuid'
        employeeName:
          type: string
        weekStart:
          $ref: '#/components/schemas/Date'
        isOwnPeople:
          type: boolean
        reportId:
          $ref: '#/components/schemas/NullableUuid'
        isRejected:
          type: boolean
        totalHours:
          $ref: '#/components/schemas/Hours'
        targetHours:
          $ref: '#/components/schemas/Hours'
    MissingReportPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/MissingReport'
        nextCursor:
          type: string
          nullable: true
    MyApprover:
      type: object
      required:
        - approverName
        - hasDecider
      properties:
        approverName:
          type: string
          nullable: true
          description: Null when any other manager decides.
        hasDecider:
          type: boolean
          description: False with neither an approver nor another active manager.
    MySchedule:
      type: object
      required:
        - timeZone
        - hireDate
        - defaultWorkPeriod
        - assignments
        - holidays
        - leave
      properties:
        timeZone:
          type: string
          description: The firm's.
        hireDate:
          $ref: '#/components/schemas/Date'
        defaultWorkPeriod:
          description: Applies on dates that no assignment covers.
          nullable: true
          allOf:
            - $ref: '#/components/schemas/ScheduleWorkPeriod'
        assignments:
          type: array
          description: Ordered by the work period's start time.
          items:
            $ref: '#/components/schemas/ScheduleAssignment'
        holidays:
          type: array
          description: The firm's and those of the assignments' locations, by date.
          items:
            $ref: '#/components/schemas/ScheduleHoliday'
        leave:
          type: array
          description: Pending and approved requests, by date.
          items:
            $ref: '#/components/schemas/ScheduleLeave'
    Name:
      type: string
      minLength: 1
      maxLength: 200
    Notification:
      type: object
      required:
        - id
        - kind
        - title
        - body
        - subjectId
        - weekStart
        - createdAt
        - readAt
      properties:
        id:
          $ref: '#/components/schemas/Uuid'
        kind:
          $ref: '#/components/schemas/NotificationKind'
        title:
          type: string
        body:
          type: string
        subjectId:
          type: string
          format: uuid
          nullable: true
          description: >
            The report, leave request, task, project, client timesheet or
            deletion request. Null

            for a reminder.
        weekStart:
          $ref: '#/components/schemas/NullableDate'
        createdAt:
          type: string
          format: date-time
        readAt:
          type: string
          format: date-time
          nullable: true
    NotificationKind:
      type: string
      description: The phone raises `shift_overrun` itself; the server stores only its
        switch.
      enum:
        - report_submitted
        - report_approved
        - report_rejected
        - report_missing
        - reports_waiting
        - leave_requested
        - leave_approved
        - leave_rejected
        - leave_cancelled
        - task_assigned
        - task_commented
        - assignment_changed
        - budget_warning
        - budget_exceeded
        - timesheet_signed
        - timesheet_disputed
        - deletion_requested
        - shift_overrun
    NotificationPreference:
      type: object
      additionalProperties: false
      required:
        - kind
        - enabled
      properties:
        kind:
          $ref: '#/components/schemas/NotificationKind'
        enabled:
          type: boolean
    NullableDate:
      type: string
      format: date
      nullable: true
      x-go-type: calendar.Date
    NullableHours:
      type: number
      nullable: true
      x-go-type: hours.Amount
    NullableUuid:
      type: string
      format: uuid
      nullable: true
    Password:
      type: string
      format: password
      description: At least 8 characters and at most 72 bytes.
      minLength: 8
      maxLength: 72
    PayrollFormat:
      type: string
      enum:
        - xlsx
        - csv
    PayrollLeaveDays:
      type: object
      required:
        - vacation
        - sick
        - other
      properties:
        vacation:
          type: integer
        sick:
          type: integer
        other:
          type: integer
    PayrollPage:
      type: object
      required:
        - from
        - to
        - items
        - nextCursor
      properties:
        from:
          $ref: '#/components/schemas/Date'
        to:
          $ref: '#/components/schemas/Date'
        items:
          type: array
          items:
            $ref: '#/components/schemas/PayrollRow'
        nextCursor:
          type: string
          nullable: true
    PayrollRow:
      type: object
      description: >
        Every entered hour is approved, pending (submitted) or unsubmitted
        (draft or rejected).

        Whatever its status, it also counts in at most one of `aboveTargetHours`
        (working days, day

        by day), `holidayHours` and `nonWorkingDayHours`. Leave counts the
        working days that

        approved leave replaced, and those have no target.
      required:
        - employeeId
        - employeeName
        - employeeNo
        - deactivatedOn
        - targetHours
        - approvedHours
        - pendingHours
        - unsubmittedHours
        - aboveTargetHours
        - holidayHours
        - nonWorkingDayHours
        - leaveDays
      properties:
        employeeId:
          $ref: '#/components/schemas/Uuid'
        employeeName:
          type: string
        employeeNo:
          type: string
        deactivatedOn:
          $ref: '#/components/schemas/NullableDate'
        targetHours:
          $ref: '#/components/schemas/Hours'
        approvedHours:
          $ref: '#/components/schemas/Hours'
        pendingHours:
          $ref: '#/components/schemas/Hours'
        unsubmittedHours:
          $ref: '#/components/schemas/Hours'
        aboveTargetHours:
          $ref: '#/components/schemas/Hours'
        holidayHours:
          $ref: '#/components/schemas/Hours'
        nonWorkingDayHours:
          $ref: '#/components/schemas/Hours'
        leaveDays:
          $ref: '#/components/schemas/PayrollLeaveDays'
    Permission:
      type: string
      enum:
        - track_time
        - view_tasks
        - decide_reports
        - manage_projects
        - manage_tasks
        - manage_billing
        - read_firm_records
        - manage_people
        - manage_organization
        - read_payroll
    Problem:
      type: object
      description: RFC 9457 problem details. Clients act on `code`; `detail` is for
        developers.
      required:
        - title
        - status
        - code
        - detail
      properties:
        title:
          type: string
        status:
          type: integer
        code:
          type: string
        detail:
          type: string
        errors:
          type: array
          items:
            $ref: '#/components/schemas/FieldError'
    Project:
      type: object
      description: '`usedHours`, `pendingHours`, `usagePercent` and `usageLevel` are
        present for managers and HR only.'
      required:
        - id
        - firmId
        - code
        - name
        - clientCompanyId
        - clientCompanyName
        - workLocationId
        - workLocationName
        - startDate
        - endDate
        - budgetHours
        - status
        - purchaseOrderNumber
      properties:
        id:
          $ref: '#/components/schemas/Uuid'
        firmId:
          $ref: '#/components/schemas/Uuid'
        code:
          type: string
        name:
          type: string
        clientCompanyId:
          $ref: '#/components/schemas/Uuid'
        clientCompanyName:
          type: string
        workLocationId:
          $ref: '#/components/schemas/NullableUuid'
        workLocationName:
          type: string
          nullable: true
        startDate:
          $ref: '#/components/schemas/Date'
        endDate:
          $ref: '#/components/schemas/NullableDate'
        budgetHours:
          $ref: '#/components/schemas/NullableHours'
        status:
          $ref: '#/components/schemas/ProjectStatus'
        purchaseOrderNumber:
          type: string
          nullable: true
        usedHours:
          $ref: '#/components/schemas/Hours'
        pendingHours:
          $ref: '#/components/schemas/Hours'
        usagePercent:
          type: number
          format: double
          nullable: true
        usageLevel:
          $ref: '#/components/schemas/ProjectUsageLevel'
    ProjectBudgetHours:
      type: number
      nullable: true
      minimum: 0.25
      maximum: 10000000
      multipleOf: 0.25
      x-go-type: hours.Amount
    ProjectEmployeeHours:
      type: object
      required:
        - employeeId
        - employeeName
        - usedHours
        - pendingHours
      properties:
        employeeId:
          $ref: '#/components/schemas/Uuid'
        employeeName:
          type: string
        usedHours:
          $ref: '#/components/schemas/Hours'
        pendingHours:
          $ref: '#/components/schemas/Hours'
    ProjectForecast:
      type: object
      description: >
        When the budget runs out at the pace of the last four complete weeks.
        Pending hours count

        in the pace and in what is spent.
      required:
        - status
        - exhaustionDate
        - weeklyHours
      properties:
        status:
          type: string
          description: >
            `projected` has an `exhaustionDate`. `exhausted`: used and pending
            hours reach the

            budget. `insufficient_history`: the first hours are less than four
            complete weeks old.

            `none`: there is no budget, the project is closed, or the budget
            outlasts ten years.
          enum:
            - projected
            - exhausted
            - insufficient_history
            - none
        exhaustionDate:
          $ref: '#/components/schemas/NullableDate'
        weeklyHours:
          $ref: '#/components/schemas/NullableHours'
    ProjectPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Project'
        nextCursor:
          type: string
          nullable: true
    ProjectPerformance:
      type: object
      description: Used hours are those of approved reports, pending hours those of
        submitted ones.
      required:
        - budgetHours
        - usedHours
        - pendingHours
        - usagePercent
        - usageLevel
        - billableHours
        - billablePercent
        - forecast
        - weeks
        - employees
      properties:
        budgetHours:
          $ref: '#/components/schemas/NullableHours'
        usedHours:
          $ref: '#/components/schemas/Hours'
        pendingHours:
          $ref: '#/components/schemas/Hours'
        usagePercent:
          type: number
          format: double
          nullable: true
          description: Rounded to two decimals. Null without a budget.
        usageLevel:
          $ref: '#/components/schemas/ProjectUsageLevel'
        billableHours:
          $ref: '#/components/schemas/Hours'
        billablePercent:
          type: number
          format: double
          nullable: true
          description: The billable share of the used hours. Null while there are none.
        forecast:
          $ref: '#/components/schemas/ProjectForecast'
        weeks:
          type: array
          description: Oldest first. A week without hours is left out.
          items:
            $ref: '#/components/schemas/ProjectWeekHours'
        employees:
          type: array
          description: Everyone with hours, most used hours first.
          items:
            $ref: '#/components/schemas/ProjectEmployeeHours'
    ProjectPurchaseOrderNumber:
      type: string
      nullable: true
      maxLength: 200
    ProjectStatus:
      type: string
      enum:
        - planned
        - active
        - on_hold
        - closed
    ProjectUsageLevel:
      type: string
      description: >
        `warning` from 80% to 100% of the budget and `exceeded` above it, judged
        before rounding.

        `normal` without a budget.
      enum:
        - normal
        - warning
        - exceeded
    ProjectWeekHours:
      type: object
      required:
        - weekStart
        - usedHours
        - pendingHours
      properties:
        weekStart:
          $ref: '#/components/schemas/Date'
        usedHours:
          $ref: '#/components/schemas/Hours'
        pendingHours:
          $ref: '#/components/schemas/Hours'
    ProposedHoliday:
      type: object
      required:
        - date
        - name
      properties:
        date:
          $ref: '#/components/schemas/Date'
        name:
          type: string
          description: Empty for an event without a title.
    PushPlatform:
      type: string
      enum:
        - ios
        - android
    ReportNonWorkingDay:
      type: object
      required:
        - date
        - reason
      properties:
        date:
          $ref: '#/components/schemas/Date'
        reason:
          type: string
          enum:
            - not_employed
            - holiday
            - outside_work_period
            - leave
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
    Role:
      type: string
      enum:
        - employee
        - manager
        - hr
    ScheduleAssignment:
      type: object
      required:
        - id
        - startDate
        - endDate
        - lastShiftDate
        - role
        - projectId
        - projectCode
        - projectName
        - projectStatus
        - clientCompanyName
        - workLocationId
        - workLocationName
        - latitude
        - longitude
        - radiusM
        - timeZone
        - workPeriod
      properties:
        id:
          $ref: '#/components/schemas/Uuid'
        startDate:
          $ref: '#/components/schemas/Date'
        endDate:
          $ref: '#/components/schemas/NullableDate'
        lastShiftDate:
          type: string
          format: date
          nullable: true
          x-go-type: calendar.Date
          description: >
            The earliest of `endDate`, the project's end date and the date on
            which the project was

            closed or put on hold.
        role:
          type: string
        projectId:
          $ref: '#/components/schemas/Uuid'
        projectCode:
          type: string
        projectName:
          type: string
        projectStatus:
          type: string
          enum:
            - planned
            - active
            - on_hold
            - closed
        clientCompanyName:
          type: string
        workLocationId:
          $ref: '#/components/schemas/NullableUuid'
        workLocationName:
          type: string
          nullable: true
        latitude:
          type: number
          format: double
          nullable: true
        longitude:
          type: number
          format: double
          nullable: true
        radiusM:
          type: integer
          nullable: true
        timeZone:
          type: string
          description: "The project's: its location's, else the firm's."
        workPeriod:
          $ref: '#/components/schemas/ScheduleWorkPeriod'
    ScheduleBoard:
      type: object
      required:
        - weekStart
        - counts
        - items
        - nextCursor
      properties:
        weekStart:
          $ref: '#/components/schemas/Date'
        counts:
          $ref: '#/components/schemas/ScheduleBoardCounts'
        items:
          type: array
          items:
            $ref: '#/components/schemas/ScheduleBoardRow'
        nextCursor:
          type: string
          nullable: true
    ScheduleBoardAssignment:
      type: object
      required:
        - id
        - projectCode
        - projectName
        - startDate
        - lastShiftDate
        - startTime
        - endTime
      properties:
        id:
          $ref: '#/components/schemas/Uuid'
        projectCode:
          type: string
        projectName:
          type: string
        startDate:
          $ref: '#/components/schemas/Date'
        lastShiftDate:
          $ref: '#/components/schemas/NullableDate'
        startTime:
          $ref: '#/components/schemas/TimeOfDay'
        endTime:
          $ref: '#/components/schemas/TimeOfDay'
    ScheduleBoardCounts:
      type: object
      description: Employees on all pages, before the filters `workingNow` and `unassigned`.
      required:
        - everyone
        - workingNow
        - unassigned
      properties:
        everyone:
          type: integer
        workingNow:
          type: integer
        unassigned:
          type: integer
    ScheduleBoardDay:
      type: object
      required:
        - date
        - status
        - holidayName
        - shifts
      properties:
        date:
          $ref: '#/components/schemas/Date'
        status:
          type: string
          enum:
            - working
            - not_employed
            - holiday
            - outside_work_period
            - leave
        holidayName:
          type: string
          nullable: true
          description: Also set on a working day when only one of several locations has a
            holiday.
        shifts:
          type: array
          items:
            $ref: '#/components/schemas/ScheduleBoardShift'
    ScheduleBoardRow:
      type: object
      required:
        - employeeId
        - fullName
        - workingNow
        - assignments
        - days
      properties:
        employeeId:
          $ref: '#/components/schemas/Uuid'
        fullName:
          type: string
        workingNow:
          type: boolean
        assignments:
          type: array
          description: Those that cover a date of the week.
          items:
            $ref: '#/components/schemas/ScheduleBoardAssignment'
        days:
          type: array
          description: Monday to Sunday.
          items:
            $ref: '#/components/schemas/ScheduleBoardDay'
    ScheduleBoardShift:
      type: object
      required:
        - assignmentId
        - overlapping
      properties:
        assignmentId:
          $ref: '#/components/schemas/Uuid'
        overlapping:
          type: boolean
          description: Whether it shares an instant with another shift, of any date or
            time zone.
    ScheduleHoliday:
      type: object
      required:
        - date
        - name
        - workLocationId
      properties:
        date:
          $ref: '#/components/schemas/Date'
        name:
          type: string
        workLocationId:
          $ref: '#/components/schemas/NullableUuid'
    ScheduleLeave:
      type: object
      required:
        - id
        - kind
        - status
        - startDate
        - endDate
      properties:
        id:
          $ref: '#/components/schemas/Uuid'
        kind:
          $ref: '#/components/schemas/LeaveKind'
        status:
          $ref: '#/components/schemas/LeaveStatus'
        startDate:
          $ref: '#/components/schemas/Date'
        endDate:
          $ref: '#/components/schemas/Date'
    ScheduleWorkPeriod:
      type: object
      required:
        - id
        - name
        - weekdays
        - startTime
        - endTime
        - breakMinutes
        - dailyTargetHours
      properties:
        id:
          $ref: '#/components/schemas/Uuid'
        name:
          type: string
        weekdays:
          type: array
          items:
            type: integer
            format: int32
        startTime:
          $ref: '#/components/schemas/TimeOfDay'
        endTime:
          $ref: '#/components/schemas/TimeOfDay'
        breakMinutes:
          type: integer
        dailyTargetHours:
          $ref: '#/components/schemas/Hours'
    Shift:
      type: object
      description: >
        The times are those of the latest correction, else of the events.
        `events` always holds

        what was recorded, and is empty for a shift that was added by hand.
      required:
        - id
        - employeeId
        - projectId
        - projectCode
        - projectName
        - workLocationName
        - timeZone
        - workDate
        - startedAt
        - endedAt
        - breakStartedAt
        - breakSeconds
        - workedSeconds
        - clockedHours
        - flags
        - events
        - corrections
      properties:
        id:
          $ref: '#/components/schemas/Uuid'
        employeeId:
          $ref: '#/components/schemas/Uuid'
        projectId:
          $ref: '#/components/schemas/Uuid'
        projectCode:
          type: string
        projectName:
          type: string
        workLocationName:
          type: string
          nullable: true
        timeZone:
          type: string
        workDate:
          $ref: '#/components/schemas/Date'
        startedAt:
          type: string
          format: date-time
        endedAt:
          type: string
          format: date-time
          nullable: true
        breakStartedAt:
          type: string
          format: date-time
          nullable: true
          description: The start of a break that has not ended.
        breakSeconds:
          type: integer
          description: The total of the finished breaks.
        workedSeconds:
          type: integer
          description: 0 while the shift is open.
        clockedHours:
          $ref: '#/components/schemas/Hours'
        flags:
          type: array
          items:
            $ref: '#/components/schemas/ClockFlag'
        events:
          type: array
          items:
            $ref: '#/components/schemas/ClockEvent'
        corrections:
          type: array
          description: Oldest first.
          items:
            $ref: '#/components/schemas/ShiftCorrection'
        previousProjects:
          type: array
          description: The projects that corrections have moved the shift from. Absent if
            there are none.
          x-go-type-skip-optional-pointer: true
          items:
            $ref: '#/components/schemas/ShiftProjectNames'
    ShiftCorrection:
      type: object
      required:
        - id
        - shiftId
        - projectId
        - startedAt
        - endedAt
        - breakMinutes
        - reason
        - createdAt
      properties:
        id:
          $ref: '#/components/schemas/Uuid'
        shiftId:
          $ref: '#/components/schemas/Uuid'
        projectId:
          $ref: '#/components/schemas/Uuid'
        startedAt:
          type: string
          format: date-time
        endedAt:
          type: string
          format: date-time
        breakMinutes:
          type: integer
        reason:
          type: string
        createdAt:
          type: string
          format: date-time
    ShiftCorrectionInput:
      type: object
      additionalProperties: false
      required:
        - id
        - projectId
        - startedAt
        - endedAt
        - breakMinutes
        - reason
      properties:
        id:
          $ref: '#/components/schemas/Uuid'
        shiftId:
          type: string
          format: uuid
          description: Without it, a shift is added under the correction's `id`.
        projectId:
          $ref: '#/components/schemas/Uuid'
        startedAt:
          type: string
          format: date-time
        endedAt:
          type: string
          format: date-time
        breakMinutes:
          type: integer
          minimum: 0
          maximum: 1440
        reason:
          type: string
          minLength: 3
          maxLength: 1000
    ShiftProjectNames:
      type: object
      required:
        - projectId
        - projectName
        - workLocationName
      properties:
        projectId:
          $ref: '#/components/schemas/Uuid'
        projectName:
          type: string
        workLocationName:
          type: string
          nullable: true
    SignOffContact:
      type: object
      required:
        - email
        - delivery
        - includesAmounts
        - expiresAt
      properties:
        email:
          type: string
        delivery:
          $ref: '#/components/schemas/SignOffDelivery'
        includesAmounts:
          type: boolean
        expiresAt:
          type: string
          format: date-time
    SignOffDelivery:
      type: string
      enum:
        - pending
        - mailed
        - failed
    Task:
      type: object
      required:
        - id
        - projectId
        - projectName
        - projectCode
        - timeZone
        - assigneeId
        - assigneeName
        - title
        - description
        - dueDate
        - estimateHours
        - percent
        - status
        - overdue
        - updatedAt
      properties:
        id:
          $ref: '#/components/schemas/Uuid'
        projectId:
          $ref: '#/components/schemas/Uuid'
        projectName:
          type: string
        projectCode:
          type: string
        timeZone:
          type: string
          description: The project's time zone.
        assigneeId:
          $ref: '#/components/schemas/NullableUuid'
        assigneeName:
          type: string
          nullable: true
        title:
          type: string
        description:
          type: string
        dueDate:
          $ref: '#/components/schemas/NullableDate'
        estimateHours:
          $ref: '#/components/schemas/NullableHours'
        percent:
          type: integer
        status:
          $ref: '#/components/schemas/TaskStatus'
        overdue:
          type: boolean
          description: Not done, and due before today in `timeZone`.
        updatedAt:
          type: string
          format: date-time
    TaskAssignee:
      type: object
      required:
        - id
        - fullName
      properties:
        id:
          $ref: '#/components/schemas/Uuid'
        fullName:
          type: string
    TaskAssigneeProgress:
      type: object
      description: '`assigneeId` and `assigneeName` are null for the unassigned tasks,
        which come last.'
      required:
        - assigneeId
        - assigneeName
        - taskCount
        - overdueCount
        - averagePercent
      properties:
        assigneeId:
          $ref: '#/components/schemas/NullableUuid'
        assigneeName:
          type: string
          nullable: true
        taskCount:
          type: integer
        overdueCount:
          type: integer
        averagePercent:
          type: number
          format: double
          description: The mean `percent`, done tasks included, rounded to two decimals.
    TaskComment:
      type: object
      required:
        - id
        - taskId
        - authorId
        - authorName
        - body
        - createdAt
        - editedAt
      properties:
        id:
          $ref: '#/components/schemas/Uuid'
        taskId:
          $ref: '#/components/schemas/Uuid'
        authorId:
          $ref: '#/components/schemas/Uuid'
        authorName:
          type: string
        body:
          type: string
        createdAt:
          type: string
          format: date-time
        editedAt:
          type: string
          format: date-time
          nullable: true
    TaskCommentBody:
      type: string
      minLength: 1
      maxLength: 5000
    TaskCommentPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/TaskComment'
        nextCursor:
          type: string
          nullable: true
    TaskDescription:
      type: string
      maxLength: 5000
    TaskEstimateHours:
      type: number
      nullable: true
      minimum: 0.25
      maximum: 100000
      multipleOf: 0.25
      x-go-type: hours.Amount
    TaskPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Task'
        nextCursor:
          type: string
          nullable: true
    TaskPercent:
      type: integer
      minimum: 0
      maximum: 100
    TaskProgressPage:
      type: object
      required:
        - items
        - nextCursor
        - totals
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/TaskProjectProgress'
        nextCursor:
          type: string
          nullable: true
        totals:
          $ref: '#/components/schemas/TaskTotals'
    TaskProjectProgress:
      type: object
      required:
        - projectId
        - projectName
        - projectCode
        - statusCounts
        - overdueCount
        - assignees
      properties:
        projectId:
          $ref: '#/components/schemas/Uuid'
        projectName:
          type: string
        projectCode:
          type: string
        statusCounts:
          $ref: '#/components/schemas/TaskStatusCounts'
        overdueCount:
          type: integer
        assignees:
          type: array
          items:
            $ref: '#/components/schemas/TaskAssigneeProgress'
    TaskStatus:
      type: string
      enum:
        - todo
        - in_progress
        - blocked
        - done
    TaskStatusCounts:
      type: object
      required:
        - todo
        - in_progress
        - blocked
        - done
      properties:
        todo:
          type: integer
        in_progress:
          type: integer
        blocked:
          type: integer
        done:
          type: integer
    TaskTotals:
      type: object
      description: Tasks of the projects on all pages.
      required:
        - openCount
        - overdueCount
        - doneCount
      properties:
        openCount:
          type: integer
        overdueCount:
          type: integer
        doneCount:
          type: integer
    TimeEntry:
      type: object
      required:
        - id
        - employeeId
        - projectId
        - projectCode
        - projectName
        - reportId
        - workDate
        - hours
        - description
        - billable
        - createdAt
      properties:
        id:
          $ref: '#/components/schemas/Uuid'
        employeeId:
          $ref: '#/components/schemas/Uuid'
        projectId:
          $ref: '#/components/schemas/Uuid'
        projectCode:
          type: string
        projectName:
          type: string
        reportId:
          $ref: '#/components/schemas/Uuid'
        workDate:
          $ref: '#/components/schemas/Date'
        hours:
          $ref: '#/components/schemas/Hours'
        description:
          type: string
        billable:
          type: boolean
        createdAt:
          type: string
          format: date-time
    TimeEntryCreation:
      type: object
      additionalProperties: false
      required:
        - id
        - projectId
        - workDate
        - hours
        - description
      properties:
        id:
          $ref: '#/components/schemas/Uuid'
        projectId:
          $ref: '#/components/schemas/Uuid'
        workDate:
          $ref: '#/components/schemas/Date'
        hours:
          $ref: '#/components/schemas/TimeEntryHours'
        description:
          $ref: '#/components/schemas/TimeEntryDescription'
        billable:
          type: boolean
          description: True when absent.
    TimeEntryDescription:
      type: string
      minLength: 3
      maxLength: 1000
    TimeEntryHours:
      type: number
      minimum: 0.25
      maximum: 24
      multipleOf: 0.25
      x-go-type: hours.Amount
    TimeEntryPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/TimeEntry'
        nextCursor:
          type: string
          nullable: true
    TimeEntryUpdate:
      type: object
      additionalProperties: false
      properties:
        mutationId:
          $ref: '#/components/schemas/Uuid'
        projectId:
          $ref: '#/components/schemas/Uuid'
        workDate:
          $ref: '#/components/schemas/Date'
        hours:
          $ref: '#/components/schemas/TimeEntryHours'
        description:
          $ref: '#/components/schemas/TimeEntryDescription'
        billable:
          type: boolean
    TimeOfDay:
      type: string
      pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
      example: 08:00
      x-go-type: calendar.TimeOfDay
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
        id:
          $ref: '#/components/schemas/Uuid'
        employeeId:
          $ref: '#/components/schemas/Uuid'
        employeeName:
          type: string
        weekStart:
          $ref: '#/components/schemas/Date'
        status:
          $ref: '#/components/schemas/TimeReportStatus'
        version:
          type: integer
          description: Rises with every change to the report or its entries.
        totalHours:
          $ref: '#/components/schemas/Hours'
        submittedAt:
          type: string
          format: date-time
          nullable: true
        decidedBy:
          $ref: '#/components/schemas/NullableUuid'
        decidedByName:
          type: string
          nullable: true
        decidedAt:
          type: string
          format: date-time
          nullable: true
        comment:
          type: string
          nullable: true
    TimeReportDay:
      type: object
      required:
        - date
        - enteredHours
        - clockedHours
        - deviationWarning
      properties:
        date:
          $ref: '#/components/schemas/Date'
        enteredHours:
          $ref: '#/components/schemas/Hours'
        clockedHours:
          $ref: '#/components/schemas/Hours'
        deviationWarning:
          type: boolean
          description: The two differ by more than 0.5 h.
    TimeReportDetail:
      allOf:
        - $ref: '#/components/schemas/TimeReport'
        - type: object
          required:
            - canDecide
            - entries
            - shifts
            - clockEvents
            - days
          properties:
            canDecide:
              type: boolean
              description: Whether the caller may decide this employee's reports.
            entries:
              type: array
              items:
                $ref: '#/components/schemas/TimeEntry'
            shifts:
              type: array
              items:
                $ref: '#/components/schemas/Shift'
            clockEvents:
              type: array
              items:
                $ref: '#/components/schemas/ClockEvent'
            days:
              type: array
              description: Monday to Sunday.
              items:
                $ref: '#/components/schemas/TimeReportDay'
    TimeReportPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/TimeReport'
        nextCursor:
          type: string
          nullable: true
    TimeReportStatus:
      type: string
      enum:
        - draft
        - submitted
        - approved
        - rejected
    TimeZone:
      type: string
      format: time-zone
      maxLength: 64
      example: Europe/Berlin
    Tokens:
      type: object
      required:
        - accessToken
        - refreshToken
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
    UnapprovedHours:
      type: object
      description: Billable hours of the period in one report that is not approved.
      required:
        - employeeId
        - employeeName
        - reportId
        - weekStart
        - reportStatus
        - hours
      properties:
        employeeId:
          $ref: '#/components/schemas/Uuid'
        employeeName:
          type: string
        reportId:
          $ref: '#/components/schemas/Uuid'
        weekStart:
          $ref: '#/components/schemas/Date'
        reportStatus:
          type: string
          enum:
            - draft
            - submitted
            - rejected
        hours:
          $ref: '#/components/schemas/Hours'
    UnbilledHours:
      type: object
      required:
        - clientCompanyId
        - clientName
        - hours
        - unratedHours
        - amount
        - firstDate
        - lastDate
      properties:
        clientCompanyId:
          $ref: '#/components/schemas/Uuid'
        clientName:
          type: string
        hours:
          $ref: '#/components/schemas/Hours'
        unratedHours:
          $ref: '#/components/schemas/Hours'
        amount:
          $ref: '#/components/schemas/BillingAmount'
        firstDate:
          $ref: '#/components/schemas/Date'
        lastDate:
          $ref: '#/components/schemas/Date'
    UnbilledHoursPage:
      type: object
      required:
        - items
        - nextCursor
        - currency
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/UnbilledHours'
        nextCursor:
          type: string
          nullable: true
        currency:
          type: string
    Uuid:
      type: string
      format: uuid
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
        id:
          $ref: '#/components/schemas/Uuid'
        employeeId:
          $ref: '#/components/schemas/Uuid'
        employeeName:
          type: string
        weekStart:
          $ref: '#/components/schemas/Date'
        version:
          type: integer
        totalHours:
          $ref: '#/components/schemas/Hours'
        isOwnPeople:
          type: boolean
          description: The caller is the employee's approver.
        warnings:
          type: array
          items:
            $ref: '#/components/schemas/ReportWarning'
        overClockedHours:
          type: number
          description: Entered minus clocked hours, summed over the days on which that
            exceeds 0.5 h.
          x-go-type: hours.Amount
        underClockedHours:
          type: number
          description: Clocked minus entered hours, summed over the days on which that
            exceeds 0.5 h.
          x-go-type: hours.Amount
    WaitingReportPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/WaitingReport'
        nextCursor:
          type: string
          nullable: true
    WorkLocation:
      type: object
      required:
        - id
        - firmId
        - clientCompanyId
        - clientCompanyName
        - name
        - latitude
        - longitude
        - radiusM
        - timeZone
      properties:
        id:
          $ref: '#/components/schemas/Uuid'
        firmId:
          $ref: '#/components/schemas/Uuid'
        clientCompanyId:
          $ref: '#/components/schemas/Uuid'
        clientCompanyName:
          type: string
        name:
          type: string
        latitude:
          type: number
          format: double
          nullable: true
        longitude:
          type: number
          format: double
          nullable: true
        radiusM:
          type: integer
        timeZone:
          type: string
          nullable: true
          description: Null means the firm's.
    WorkLocationInput:
      type: object
      additionalProperties: false
      required:
        - clientCompanyId
        - name
      properties:
        clientCompanyId:
          $ref: '#/components/schemas/Uuid'
        name:
          $ref: '#/components/schemas/Name'
        latitude:
          type: number
          format: double
          nullable: true
          minimum: -90
          maximum: 90
        longitude:
          type: number
          format: double
          nullable: true
          minimum: -180
          maximum: 180
        radiusM:
          type: integer
          minimum: 1
          maximum: 100000
        timeZone:
          type: string
          format: time-zone
          nullable: true
          maxLength: 64
    WorkLocationPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/WorkLocation'
        nextCursor:
          type: string
          nullable: true
    WorkLocationPatch:
      type: object
      additionalProperties: false
      properties:
        clientCompanyId:
          $ref: '#/components/schemas/Uuid'
        name:
          $ref: '#/components/schemas/Name'
        latitude:
          type: number
          format: double
          nullable: true
          minimum: -90
          maximum: 90
        longitude:
          type: number
          format: double
          nullable: true
          minimum: -180
          maximum: 180
        radiusM:
          type: integer
          minimum: 1
          maximum: 100000
        timeZone:
          type: string
          format: time-zone
          nullable: true
          maxLength: 64
    WorkPeriod:
      type: object
      required:
        - id
        - firmId
        - name
        - weekdays
        - startTime
        - endTime
        - breakMinutes
        - dailyTargetHours
      properties:
        id:
          $ref: '#/components/schemas/Uuid'
        firmId:
          $ref: '#/components/schemas/Uuid'
        name:
          type: string
        weekdays:
          $ref: '#/components/schemas/WorkPeriodWeekdays'
        startTime:
          $ref: '#/components/schemas/TimeOfDay'
        endTime:
          $ref: '#/components/schemas/TimeOfDay'
        breakMinutes:
          type: integer
        dailyTargetHours:
          $ref: '#/components/schemas/Hours'
    WorkPeriodInput:
      type: object
      additionalProperties: false
      required:
        - name
        - weekdays
        - startTime
        - endTime
        - dailyTargetHours
      properties:
        name:
          $ref: '#/components/schemas/Name'
        weekdays:
          $ref: '#/components/schemas/WorkPeriodWeekdays'
        startTime:
          $ref: '#/components/schemas/TimeOfDay'
        endTime:
          $ref: '#/components/schemas/TimeOfDay'
        breakMinutes:
          type: integer
          minimum: 0
          maximum: 1440
        dailyTargetHours:
          type: number
          minimum: 0
          maximum: 24
          multipleOf: 0.01
          x-go-type: hours.Amount
    WorkPeriodPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/WorkPeriod'
        nextCursor:
          type: string
          nullable: true
    WorkPeriodPatch:
      type: object
      additionalProperties: false
      properties:
        name:
          $ref: '#/components/schemas/Name'
        weekdays:
          $ref: '#/components/schemas/WorkPeriodWeekdays'
        startTime:
          $ref: '#/components/schemas/TimeOfDay'
        endTime:
          $ref: '#/components/schemas/TimeOfDay'
        breakMinutes:
          type: integer
          minimum: 0
          maximum: 1440
        dailyTargetHours:
          type: number
          minimum: 0
          maximum: 24
          multipleOf: 0.01
          x-go-type: hours.Amount
    WorkPeriodWeekdays:
      type: array
      description: 1 is Monday.
      minItems: 1
      maxItems: 7
      uniqueItems: true
      items:
        type: integer
        format: int32
        minimum: 1
        maximum: 7
