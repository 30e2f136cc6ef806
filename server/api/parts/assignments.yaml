paths:
  /assignments:
    get:
      operationId: listAssignments
      summary: List assignments by employee name and start date
      description: |
        Managers and HR read the firm's assignments, everyone else their own. `from` and `to` keep
        those that share a day with the range. `search` covers the employee, role and project.
      tags: [assignments]
      x-access: employee
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/ProjectId'
        - $ref: '#/components/parameters/EmployeeId'
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - { name: workPeriodId, in: query, schema: { $ref: '#/components/schemas/Uuid' } }
        - { name: role, in: query, description: In any letter case., schema: { $ref: '#/components/schemas/Name' } }
      responses:
        '200':
          description: A page of assignments.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AssignmentPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createAssignment
      summary: Assign an employee to a project
      description: |
        422 `assignment_ends_before_start`, `assignment_outside_project`,
        `assignment_employee_inactive`, `assignment_rate_too_precise`. 409
        `assignment_rate_conflict` when the employee would have two different rates on the project
        on one day. An overlap or leave does not block: see `checkAssignments`.
      tags: [assignments]
      x-access: [manage_projects]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [projectId, employeeId, startDate, role, workPeriodId]
              properties:
                projectId: { $ref: '#/components/schemas/Uuid' }
                employeeId: { $ref: '#/components/schemas/Uuid' }
                startDate: { $ref: '#/components/schemas/Date' }
                endDate: { $ref: '#/components/schemas/NullableDate' }
                role: { $ref: '#/components/schemas/Name' }
                workPeriodId: { $ref: '#/components/schemas/Uuid' }
                hourlyRate: { $ref: '#/components/schemas/AssignmentHourlyRate' }
      responses:
        '201': { $ref: '#/components/responses/AssignmentResult' }
        default: { $ref: '#/components/responses/Problem' }
  /assignments/batch:
    post:
      operationId: createAssignments
      summary: Assign several employees to a project, all or none
      description: The codes of `createAssignment`.
      tags: [assignments]
      x-access: [manage_projects]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [projectId, employeeIds, startDate, role, workPeriodId]
              properties:
                projectId: { $ref: '#/components/schemas/Uuid' }
                employeeIds: { $ref: '#/components/schemas/AssignmentEmployeeIds' }
                startDate: { $ref: '#/components/schemas/Date' }
                endDate: { $ref: '#/components/schemas/NullableDate' }
                role: { $ref: '#/components/schemas/Name' }
                workPeriodId: { $ref: '#/components/schemas/Uuid' }
                hourlyRate: { $ref: '#/components/schemas/AssignmentHourlyRate' }
      responses:
        '201':
          description: One assignment per employee.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AssignmentPage' }
        default: { $ref: '#/components/responses/Problem' }
  /assignments/check:
    post:
      operationId: checkAssignments
      summary: List the warnings of a planned or changed assignment, without storing it
      description: 422 `assignment_ends_before_start`.
      tags: [assignments]
      x-access: [manage_projects]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [projectId, employeeIds, startDate, workPeriodId]
              properties:
                assignmentId: { $ref: '#/components/schemas/Uuid' }
                projectId: { $ref: '#/components/schemas/Uuid' }
                employeeIds: { $ref: '#/components/schemas/AssignmentEmployeeIds' }
                startDate: { $ref: '#/components/schemas/Date' }
                endDate: { $ref: '#/components/schemas/NullableDate' }
                workPeriodId: { $ref: '#/components/schemas/Uuid' }
      responses:
        '200':
          description: The warnings.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AssignmentWarnings' }
        default: { $ref: '#/components/responses/Problem' }
  /assignments/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getAssignment
      summary: Read an assignment
      tags: [assignments]
      x-access: employee
      responses:
        '200': { $ref: '#/components/responses/AssignmentResult' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateAssignment
      summary: Change an assignment
      description: |
        The codes of `createAssignment`. Shortening it removes no recorded hours. `hourlyRate`
        corrects the rate of all its days; `changeAssignmentRate` changes it from a date.
      tags: [assignments]
      x-access: [manage_projects]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                startDate: { $ref: '#/components/schemas/Date' }
                endDate: { $ref: '#/components/schemas/NullableDate' }
                role: { $ref: '#/components/schemas/Name' }
                workPeriodId: { $ref: '#/components/schemas/Uuid' }
                hourlyRate: { $ref: '#/components/schemas/AssignmentHourlyRate' }
      responses:
        '200': { $ref: '#/components/responses/AssignmentResult' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteAssignment
      summary: Delete an assignment on which no hours are recorded
      description: 409 `assignment_has_hours`.
      tags: [assignments]
      x-access: [manage_projects]
      responses:
        '204': { description: The assignment is deleted. }
        default: { $ref: '#/components/responses/Problem' }
  /assignments/{id}/change-rate:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: changeAssignmentRate
      summary: Change the rate from a date, which splits the assignment
      description: |
        The assignment ends on the day before `effectiveDate`, and a copy with the new rate takes
        its remaining days. The response is the assignment that covers `effectiveDate`. There is no
        split when that is the first day, or when the rate is the same. The optional fields change
        the assignment before the split, in the same transaction. Repeating a request changes nothing.
        422 `assignment_rate_date_outside`, and the codes of `updateAssignment`.
      tags: [assignments]
      x-access: [manage_billing]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [effectiveDate, hourlyRate]
              properties:
                effectiveDate: { $ref: '#/components/schemas/Date' }
                hourlyRate: { $ref: '#/components/schemas/AssignmentHourlyRate' }
                startDate: { $ref: '#/components/schemas/Date' }
                endDate: { $ref: '#/components/schemas/NullableDate' }
                role: { $ref: '#/components/schemas/Name' }
                workPeriodId: { $ref: '#/components/schemas/Uuid' }
      responses:
        '200': { $ref: '#/components/responses/AssignmentResult' }
        default: { $ref: '#/components/responses/Problem' }
components:
  responses:
    AssignmentResult:
      description: The assignment.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Assignment' }
  schemas:
    AssignmentEmployeeIds:
      type: array
      minItems: 1
      maxItems: 500
      uniqueItems: true
      items: { $ref: '#/components/schemas/Uuid' }
    AssignmentHourlyRate:
      type: string
      nullable: true
      description: In the firm's currency, and no finer than its minor unit.
      pattern: '^[0-9]{1,9}(\.[0-9]{1,6})?$'
      example: '90.50'
    Assignment:
      type: object
      description: |
        An assignment stops on its `endDate` or on its project's, whichever is earlier.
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
        id: { $ref: '#/components/schemas/Uuid' }
        projectId: { $ref: '#/components/schemas/Uuid' }
        projectName: { type: string }
        projectCode: { type: string }
        employeeId: { $ref: '#/components/schemas/Uuid' }
        employeeName: { type: string }
        startDate: { $ref: '#/components/schemas/Date' }
        endDate: { $ref: '#/components/schemas/NullableDate' }
        role: { type: string }
        workPeriodId: { $ref: '#/components/schemas/Uuid' }
        workPeriodName: { type: string }
        hourlyRate: { type: string, nullable: true, example: '90.50' }
    AssignmentPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Assignment' } }
        nextCursor: { type: string, nullable: true }
    AssignmentWarnings:
      type: object
      required: [overlaps, leave, uncoveredHours]
      properties:
        overlaps:
          type: array
          description: Other assignments with a shift at the same time as one of the planned shifts.
          items: { $ref: '#/components/schemas/AssignmentOverlap' }
        leave:
          type: array
          description: Approved and pending leave within the planned dates.
          items: { $ref: '#/components/schemas/AssignmentLeave' }
        uncoveredHours:
          type: number
          description: Hours recorded on `assignmentId` that no assignment would cover. They stay recorded.
          x-go-type: hours.Amount
    AssignmentOverlap:
      type: object
      required: [assignmentId, employeeId, employeeName, projectName, firstDate]
      properties:
        assignmentId: { $ref: '#/components/schemas/Uuid' }
        employeeId: { $ref: '#/components/schemas/Uuid' }
        employeeName: { type: string }
        projectName: { type: string }
        firstDate: { $ref: '#/components/schemas/Date' }
    AssignmentLeave:
      type: object
      required: [employeeId, employeeName, startDate, endDate, approved]
      properties:
        employeeId: { $ref: '#/components/schemas/Uuid' }
        employeeName: { type: string }
        startDate: { $ref: '#/components/schemas/Date' }
        endDate: { $ref: '#/components/schemas/Date' }
        approved: { type: boolean }
