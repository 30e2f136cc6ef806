paths:
  /projects:
    get:
      operationId: listProjects
      summary: List projects by name
      description: |
        Managers and HR read the firm's projects, everyone else those that they are assigned to.
        `search` covers the name, the code and the client's name. `code` ignores case, and `from`
        and `to` select the projects that run on a day of that range.
      tags: [projects]
      x-access: employee
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - $ref: '#/components/parameters/NameFilter'
        - { name: code, in: query, schema: { type: string, maxLength: 200 } }
        - { name: status, in: query, schema: { $ref: '#/components/schemas/ProjectStatus' } }
        - { name: clientCompanyId, in: query, schema: { $ref: '#/components/schemas/Uuid' } }
        - { name: workLocationId, in: query, schema: { $ref: '#/components/schemas/Uuid' } }
      responses:
        '200':
          description: A page of projects.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ProjectPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createProject
      summary: Create a project
      description: |
        409 `project_code_taken`. 422 `project_ends_before_start`, `project_client_inactive`,
        `project_location_mismatch` (the location is another client's).
      tags: [projects]
      x-access: [manage_projects]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [code, name, clientCompanyId, startDate, status]
              properties:
                code: { $ref: '#/components/schemas/Name' }
                name: { $ref: '#/components/schemas/Name' }
                clientCompanyId: { $ref: '#/components/schemas/Uuid' }
                workLocationId: { $ref: '#/components/schemas/NullableUuid' }
                startDate: { $ref: '#/components/schemas/Date' }
                endDate: { $ref: '#/components/schemas/NullableDate' }
                budgetHours: { $ref: '#/components/schemas/ProjectBudgetHours' }
                status: { $ref: '#/components/schemas/ProjectStatus' }
                purchaseOrderNumber: { $ref: '#/components/schemas/ProjectPurchaseOrderNumber' }
      responses:
        '201': { $ref: '#/components/responses/ProjectResult' }
        default: { $ref: '#/components/responses/Problem' }
  /projects/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getProject
      summary: Read a project
      tags: [projects]
      x-access: employee
      responses:
        '200': { $ref: '#/components/responses/ProjectResult' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateProject
      summary: Change a project
      description: |
        The codes of `createProject`, and 422 `project_excludes_assignment` when an assignment would
        start outside the new dates. Any status but `active` blocks new entries and clock-ins, and
        keeps the recorded ones.
      tags: [projects]
      x-access: [manage_projects]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                code: { $ref: '#/components/schemas/Name' }
                name: { $ref: '#/components/schemas/Name' }
                clientCompanyId: { $ref: '#/components/schemas/Uuid' }
                workLocationId: { $ref: '#/components/schemas/NullableUuid' }
                startDate: { $ref: '#/components/schemas/Date' }
                endDate: { $ref: '#/components/schemas/NullableDate' }
                budgetHours: { $ref: '#/components/schemas/ProjectBudgetHours' }
                status: { $ref: '#/components/schemas/ProjectStatus' }
                purchaseOrderNumber: { $ref: '#/components/schemas/ProjectPurchaseOrderNumber' }
      responses:
        '200': { $ref: '#/components/responses/ProjectResult' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteProject
      summary: Delete a project that has no assignments, hours or tasks
      description: 409 `project_in_use`.
      tags: [projects]
      x-access: [manage_projects]
      responses:
        '204': { description: The project is deleted. }
        default: { $ref: '#/components/responses/Problem' }
  /projects/{id}/performance:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getProjectPerformance
      summary: Read a project's hours against its budget
      tags: [projects]
      x-access: [read_firm_records]
      parameters:
        - name: weekCount
          in: query
          description: How many of the latest weeks with hours to return, 26 when absent.
          schema: { type: integer, minimum: 8, maximum: 200 }
      responses:
        '200':
          description: The performance.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ProjectPerformance' }
        default: { $ref: '#/components/responses/Problem' }
components:
  responses:
    ProjectResult:
      description: The project.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Project' }
  schemas:
    ProjectStatus: { type: string, enum: [planned, active, on_hold, closed] }
    ProjectUsageLevel:
      type: string
      description: |
        `warning` from 80% to 100% of the budget and `exceeded` above it, judged before rounding.
        `normal` without a budget.
      enum: [normal, warning, exceeded]
    ProjectBudgetHours:
      type: number
      nullable: true
      minimum: 0.25
      maximum: 10000000
      multipleOf: 0.25
      x-go-type: hours.Amount
    ProjectPurchaseOrderNumber: { type: string, nullable: true, maxLength: 200 }
    Project:
      type: object
      description: '`usedHours`, `pendingHours`, `usagePercent` and `usageLevel` are present for managers and HR only.'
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
        id: { $ref: '#/components/schemas/Uuid' }
        firmId: { $ref: '#/components/schemas/Uuid' }
        code: { type: string }
        name: { type: string }
        clientCompanyId: { $ref: '#/components/schemas/Uuid' }
        clientCompanyName: { type: string }
        workLocationId: { $ref: '#/components/schemas/NullableUuid' }
        workLocationName: { type: string, nullable: true }
        startDate: { $ref: '#/components/schemas/Date' }
        endDate: { $ref: '#/components/schemas/NullableDate' }
        budgetHours: { $ref: '#/components/schemas/NullableHours' }
        status: { $ref: '#/components/schemas/ProjectStatus' }
        purchaseOrderNumber: { type: string, nullable: true }
        usedHours: { $ref: '#/components/schemas/Hours' }
        pendingHours: { $ref: '#/components/schemas/Hours' }
        usagePercent: { type: number, format: double, nullable: true }
        usageLevel: { $ref: '#/components/schemas/ProjectUsageLevel' }
    ProjectPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Project' } }
        nextCursor: { type: string, nullable: true }
    ProjectPerformance:
      type: object
      description: Used hours are those of approved reports, pending hours those of submitted ones.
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
        budgetHours: { $ref: '#/components/schemas/NullableHours' }
        usedHours: { $ref: '#/components/schemas/Hours' }
        pendingHours: { $ref: '#/components/schemas/Hours' }
        usagePercent:
          type: number
          format: double
          nullable: true
          description: Rounded to two decimals. Null without a budget.
        usageLevel: { $ref: '#/components/schemas/ProjectUsageLevel' }
        billableHours: { $ref: '#/components/schemas/Hours' }
        billablePercent:
          type: number
          format: double
          nullable: true
          description: The billable share of the used hours. Null while there are none.
        forecast: { $ref: '#/components/schemas/ProjectForecast' }
        weeks:
          type: array
          description: Oldest first. A week without hours is left out.
          items: { $ref: '#/components/schemas/ProjectWeekHours' }
        employees:
          type: array
          description: Everyone with hours, most used hours first.
          items: { $ref: '#/components/schemas/ProjectEmployeeHours' }
    ProjectForecast:
      type: object
      description: |
        When the budget runs out at the pace of the last four complete weeks. Pending hours count
        in the pace and in what is spent.
      required: [status, exhaustionDate, weeklyHours]
      properties:
        status:
          type: string
          description: |
            `projected` has an `exhaustionDate`. `exhausted`: used and pending hours reach the
            budget. `insufficient_history`: the first hours are less than four complete weeks old.
            `none`: there is no budget, the project is closed, or the budget outlasts ten years.
          enum: [projected, exhausted, insufficient_history, none]
        exhaustionDate: { $ref: '#/components/schemas/NullableDate' }
        weeklyHours: { $ref: '#/components/schemas/NullableHours' }
    ProjectWeekHours:
      type: object
      required: [weekStart, usedHours, pendingHours]
      properties:
        weekStart: { $ref: '#/components/schemas/Date' }
        usedHours: { $ref: '#/components/schemas/Hours' }
        pendingHours: { $ref: '#/components/schemas/Hours' }
    ProjectEmployeeHours:
      type: object
      required: [employeeId, employeeName, usedHours, pendingHours]
      properties:
        employeeId: { $ref: '#/components/schemas/Uuid' }
        employeeName: { type: string }
        usedHours: { $ref: '#/components/schemas/Hours' }
        pendingHours: { $ref: '#/components/schemas/Hours' }
