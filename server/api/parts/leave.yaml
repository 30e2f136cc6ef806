paths:
  /leave-requests:
    get:
      operationId: listLeaveRequests
      summary: List the leave that the caller may read
      description: The latest start date comes first, or with `decidable` the earliest.
      tags: [leave]
      x-access: employee
      parameters:
        - $ref: '#/components/parameters/EmployeeId'
        - { name: status, in: query, schema: { $ref: '#/components/schemas/LeaveStatus' } }
        - name: kind
          in: query
          description: Matches only the requests whose kind the caller may read.
          schema: { $ref: '#/components/schemas/LeaveKind' }
        - { name: decidedBy, in: query, schema: { $ref: '#/components/schemas/Uuid' } }
        - name: decidable
          in: query
          description: When true, only pending requests that the caller may decide.
          schema: { type: boolean }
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
              schema: { $ref: '#/components/schemas/LeaveRequestPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createLeaveRequest
      summary: Request leave or, as HR, record a colleague's
      description: |
        The caller's own leave is pending, whatever their roles. Leave that HR records for another
        employee is approved. 409 `leave_overlap` with pending or approved leave, or
        `leave_employee_anonymized`; 422 `leave_end_before_start`, or `leave_too_long` past 366 days.
      tags: [leave]
      x-access: employee
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [kind, startDate, endDate]
              properties:
                employeeId: { $ref: '#/components/schemas/Uuid' }
                kind: { $ref: '#/components/schemas/LeaveKind' }
                startDate: { $ref: '#/components/schemas/Date' }
                endDate: { $ref: '#/components/schemas/Date' }
                note: { type: string, nullable: true, maxLength: 5000 }
      responses:
        '201': { $ref: '#/components/responses/LeaveRequest' }
        default: { $ref: '#/components/responses/Problem' }
  /leave-requests/{id}:
    get:
      operationId: getLeaveRequest
      summary: Read a leave request
      tags: [leave]
      x-access: employee
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200': { $ref: '#/components/responses/LeaveRequest' }
        default: { $ref: '#/components/responses/Problem' }
  /leave-requests/{id}/approve:
    post:
      operationId: approveLeaveRequest
      summary: Approve a colleague's pending leave
      description: 403 for one's own; 409 `leave_not_pending`.
      tags: [leave]
      x-access: [decide_reports]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200': { $ref: '#/components/responses/LeaveRequest' }
        default: { $ref: '#/components/responses/Problem' }
  /leave-requests/{id}/reject:
    post:
      operationId: rejectLeaveRequest
      summary: Reject a colleague's pending leave
      description: 403 for one's own; 409 `leave_not_pending`.
      tags: [leave]
      x-access: [decide_reports]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [comment]
              properties:
                comment: { type: string, minLength: 1, maxLength: 5000 }
      responses:
        '200': { $ref: '#/components/responses/LeaveRequest' }
        default: { $ref: '#/components/responses/Problem' }
  /leave-requests/{id}/cancel:
    post:
      operationId: cancelLeaveRequest
      summary: Cancel pending or approved leave
      description: |
        The owner cancels approved leave up to its first day; HR cancels a colleague's at any time.
        409 `leave_not_cancellable` when it is rejected or cancelled, or `leave_started`.
      tags: [leave]
      x-access: employee
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200': { $ref: '#/components/responses/LeaveRequest' }
        default: { $ref: '#/components/responses/Problem' }
components:
  responses:
    LeaveRequest:
      description: The leave request.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/LeaveRequest' }
  schemas:
    LeaveKind: { type: string, enum: [vacation, sick, other] }
    LeaveStatus: { type: string, enum: [pending, approved, rejected, cancelled] }
    LeaveRequestPage:
      type: object
      required: [items, nextCursor, totalCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/LeaveRequest' } }
        nextCursor: { type: string, nullable: true }
        totalCount: { type: integer, description: Rows on all pages. }
    LeaveRequest:
      type: object
      description: |
        `kind` and `note` are null except for the owner, HR and, while it is pending, those who may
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
        id: { $ref: '#/components/schemas/Uuid' }
        employeeId: { $ref: '#/components/schemas/Uuid' }
        employeeName: { type: string }
        kind:
          nullable: true
          allOf: [{ $ref: '#/components/schemas/LeaveKind' }]
        startDate: { $ref: '#/components/schemas/Date' }
        endDate: { $ref: '#/components/schemas/Date' }
        workingDayCount:
          type: integer
          description: Dates in the range that are working days without leave.
        note: { type: string, nullable: true }
        status: { $ref: '#/components/schemas/LeaveStatus' }
        decidedBy: { $ref: '#/components/schemas/NullableUuid' }
        decidedByName: { type: string, nullable: true }
        decidedAt: { type: string, format: date-time, nullable: true }
        comment: { type: string, nullable: true }
        createdAt: { type: string, format: date-time }
        hasDecider:
          type: boolean
          description: False when the employee has no approver and the firm no other manager.
        canDecide: { type: boolean }
        canCancel: { type: boolean }
