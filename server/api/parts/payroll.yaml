paths:
  /payroll-summary:
    get:
      operationId: listPayrollRows
      summary: Summarize hours and leave per employee, by name
      description: |
        Lists everyone who was employed or entered hours in the range, leavers included. It applies
        no country's pay law. 422 `payroll_end_before_start`, or `payroll_range_too_long` past 366 days.
      tags: [payroll]
      x-access: [read_payroll]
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
              schema: { $ref: '#/components/schemas/PayrollPage' }
        default: { $ref: '#/components/responses/Problem' }
  /payroll-summary/export:
    get:
      operationId: exportPayrollSummary
      summary: Download every row of the summary in the caller's language
      description: The columns have the same order in every language. The errors are those of the list.
      tags: [payroll]
      x-access: [read_payroll]
      parameters:
        - $ref: '#/components/parameters/PayrollFrom'
        - $ref: '#/components/parameters/PayrollTo'
        - { name: format, in: query, required: true, schema: { $ref: '#/components/schemas/PayrollFormat' } }
        - $ref: '#/components/parameters/CsvDecimalMark'
      responses:
        '200': { $ref: '#/components/responses/ExportFile' }
        default: { $ref: '#/components/responses/Problem' }
components:
  parameters:
    PayrollFrom: { name: from, in: query, required: true, description: Inclusive., schema: { $ref: '#/components/schemas/Date' } }
    PayrollTo: { name: to, in: query, required: true, description: Inclusive., schema: { $ref: '#/components/schemas/Date' } }
  schemas:
    PayrollFormat: { type: string, enum: [xlsx, csv] }
    PayrollPage:
      type: object
      required: [from, to, items, nextCursor]
      properties:
        from: { $ref: '#/components/schemas/Date' }
        to: { $ref: '#/components/schemas/Date' }
        items: { type: array, items: { $ref: '#/components/schemas/PayrollRow' } }
        nextCursor: { type: string, nullable: true }
    PayrollRow:
      type: object
      description: |
        Every entered hour is approved, pending (submitted) or unsubmitted (draft or rejected).
        Whatever its status, it also counts in at most one of `aboveTargetHours` (working days, day
        by day), `holidayHours` and `nonWorkingDayHours`. Leave counts the working days that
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
        employeeId: { $ref: '#/components/schemas/Uuid' }
        employeeName: { type: string }
        employeeNo: { type: string }
        deactivatedOn: { $ref: '#/components/schemas/NullableDate' }
        targetHours: { $ref: '#/components/schemas/Hours' }
        approvedHours: { $ref: '#/components/schemas/Hours' }
        pendingHours: { $ref: '#/components/schemas/Hours' }
        unsubmittedHours: { $ref: '#/components/schemas/Hours' }
        aboveTargetHours: { $ref: '#/components/schemas/Hours' }
        holidayHours: { $ref: '#/components/schemas/Hours' }
        nonWorkingDayHours: { $ref: '#/components/schemas/Hours' }
        leaveDays: { $ref: '#/components/schemas/PayrollLeaveDays' }
    PayrollLeaveDays:
      type: object
      required: [vacation, sick, other]
      properties:
        vacation: { type: integer }
        sick: { type: integer }
        other: { type: integer }
