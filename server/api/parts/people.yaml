paths:
  /employees:
    get:
      operationId: listEmployees
      summary: List employees by name
      description: |
        `search` and the filters apply to the fields that the caller may read. A filter on any other
        field is a 403.
      tags: [people]
      x-access: employee
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Search'
        - { name: fullName, in: query, description: In any letter case., schema: { $ref: '#/components/schemas/Name' } }
        - { name: hireDate, in: query, schema: { $ref: '#/components/schemas/Date' } }
        - { name: email, in: query, description: In any letter case., schema: { $ref: '#/components/schemas/Email' } }
        - { name: employeeNo, in: query, description: In any letter case., schema: { $ref: '#/components/schemas/Name' } }
        - { name: active, in: query, schema: { type: boolean } }
        - { name: anonymized, in: query, schema: { type: boolean } }
        - { name: inviteAccepted, in: query, schema: { type: boolean } }
        - { name: role, in: query, schema: { $ref: '#/components/schemas/Role' } }
        - { name: approverId, in: query, schema: { $ref: '#/components/schemas/Uuid' } }
        - { name: defaultWorkPeriodId, in: query, schema: { $ref: '#/components/schemas/Uuid' } }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EmployeePage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createEmployee
      summary: Add an employee and mail their invite
      description: |
        `roles` is `[employee]` when absent. An inactive employee is invited on reactivation. 409
        `email_taken` or `employee_no_taken`; 422 `approver_inactive`.
      tags: [people]
      x-access: [manage_people]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmployeeInput' }
      responses:
        '201':
          description: The employee.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Employee' }
        default: { $ref: '#/components/responses/Problem' }
  /employees/{id}:
    get:
      operationId: getEmployee
      summary: Read an employee
      tags: [people]
      x-access: employee
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The employee.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Employee' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateEmployee
      summary: Change, deactivate or reactivate an employee
      description: |
        A new `email` ends the sessions, invites the new address and informs the old one. Setting
        `active` to false ends the sessions, ends running assignments today, removes later ones,
        unassigns open tasks and clears the person as anyone's approver. A later assignment that
        already holds hours ends with the last of them, since they take its rate. 409 `email_taken`,
        `employee_no_taken`, `last_hr_administrator` or `employee_anonymized`; 422
        `approver_inactive` or `approver_is_self`.
      tags: [people]
      x-access: [manage_people]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmployeePatch' }
      responses:
        '200':
          description: The employee.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Employee' }
        default: { $ref: '#/components/responses/Problem' }
  /employees/{id}/resend-invite:
    post:
      operationId: resendEmployeeInvite
      summary: Mail a new invite code and cancel the previous one
      description: 409 `invite_accepted` or `employee_inactive`.
      tags: [people]
      x-access: [manage_people]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The employee.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Employee' }
        default: { $ref: '#/components/responses/Problem' }
  /employees/{id}/deactivation-preview:
    get:
      operationId: previewEmployeeDeactivation
      summary: Read what an employee would leave unfinished if they were deactivated now
      tags: [people]
      x-access: [manage_people]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: What only the employee can finish, and who depends on them.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EmployeeDeactivationPreview' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    EmployeeDeactivationPreview:
      type: object
      required: [unsubmittedHours, openShiftStartedAt, approveeCount]
      properties:
        unsubmittedHours: { type: number, description: In draft and rejected reports., x-go-type: hours.Amount }
        openShiftStartedAt: { type: string, format: date-time, nullable: true }
        approveeCount: { type: integer, description: Active employees whose approver this is. }
    EmployeeInviteStatus: { type: string, enum: [sent, accepted, expired, mail_failed] }
    EmployeeRoles:
      type: array
      minItems: 1
      maxItems: 3
      uniqueItems: true
      items: { $ref: '#/components/schemas/Role' }
    Employee:
      type: object
      description: |
        Everyone reads the required fields. A manager also reads the number, work period and
        approver. HR and the employee read all fields.
      required: [id, firmId, fullName, active, anonymized]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        firmId: { $ref: '#/components/schemas/Uuid' }
        fullName: { type: string }
        active: { type: boolean }
        anonymized: { type: boolean }
        employeeNo: { type: string }
        defaultWorkPeriodId: { $ref: '#/components/schemas/NullableUuid' }
        defaultWorkPeriodName: { type: string, nullable: true }
        approverId: { $ref: '#/components/schemas/NullableUuid' }
        approverName: { type: string, nullable: true }
        authUid: { $ref: '#/components/schemas/NullableUuid' }
        email: { type: string }
        phone: { type: string, nullable: true }
        hireDate: { $ref: '#/components/schemas/Date' }
        roles: { type: array, items: { $ref: '#/components/schemas/Role' } }
        inviteStatus: { $ref: '#/components/schemas/EmployeeInviteStatus' }
    EmployeePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Employee' } }
        nextCursor: { type: string, nullable: true }
    EmployeeInput:
      type: object
      additionalProperties: false
      required: [fullName, employeeNo, email, hireDate]
      properties:
        fullName: { $ref: '#/components/schemas/Name' }
        employeeNo: { $ref: '#/components/schemas/Name' }
        email: { $ref: '#/components/schemas/Email' }
        phone: { type: string, nullable: true, maxLength: 50 }
        hireDate: { $ref: '#/components/schemas/Date' }
        roles: { $ref: '#/components/schemas/EmployeeRoles' }
        defaultWorkPeriodId: { $ref: '#/components/schemas/NullableUuid' }
        approverId: { $ref: '#/components/schemas/NullableUuid' }
        active: { type: boolean }
    EmployeePatch:
      type: object
      additionalProperties: false
      properties:
        fullName: { $ref: '#/components/schemas/Name' }
        employeeNo: { $ref: '#/components/schemas/Name' }
        email: { $ref: '#/components/schemas/Email' }
        phone: { type: string, nullable: true, maxLength: 50 }
        hireDate: { $ref: '#/components/schemas/Date' }
        roles: { $ref: '#/components/schemas/EmployeeRoles' }
        defaultWorkPeriodId: { $ref: '#/components/schemas/NullableUuid' }
        approverId: { $ref: '#/components/schemas/NullableUuid' }
        active: { type: boolean }
