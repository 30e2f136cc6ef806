paths:
  /admin-summary:
    get:
      operationId: getAdminSummary
      summary: Count the firm's records
      tags: [organization]
      x-access: [manage_organization]
      responses:
        '200':
          description: The counts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AdminSummary' }
        default: { $ref: '#/components/responses/Problem' }
  /firms/{id}:
    patch:
      operationId: updateFirm
      summary: Change the firm's settings
      description: |
        409 `currency_in_use` while an assignment has an hourly rate, since a rate is an amount in
        the firm's currency.
      tags: [organization]
      x-access: [manage_organization]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FirmPatch' }
      responses:
        '200':
          description: The firm.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Firm' }
        default: { $ref: '#/components/responses/Problem' }
  /client-companies:
    get:
      operationId: listClientCompanies
      summary: List client companies by name
      description: Managers and HR read all, others those of their assignments.
      tags: [organization]
      x-access: employee
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/NameFilter'
        - { name: taxId, in: query, description: In any letter case., schema: { $ref: '#/components/schemas/Name' } }
        - { name: active, in: query, schema: { type: boolean } }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ClientCompanyPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createClientCompany
      summary: Add a client company
      tags: [organization]
      x-access: [manage_organization]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ClientCompanyInput' }
      responses:
        '201':
          description: The client company.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ClientCompany' }
        default: { $ref: '#/components/responses/Problem' }
  /client-companies/{id}:
    get:
      operationId: getClientCompany
      summary: Read a client company
      tags: [organization]
      x-access: employee
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The client company.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ClientCompany' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateClientCompany
      summary: Change a client company
      tags: [organization]
      x-access: [manage_organization]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ClientCompanyPatch' }
      responses:
        '200':
          description: The client company.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ClientCompany' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteClientCompany
      summary: Delete a client company that nothing uses
      description: |
        409 `in_use_by_projects`, `in_use_by_work_locations` or `in_use`. Set `active` to false
        instead.
      tags: [organization]
      x-access: [manage_organization]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Problem' }
  /work-locations:
    get:
      operationId: listWorkLocations
      summary: List work locations by name
      description: Managers and HR read all, others those of their assignments.
      tags: [organization]
      x-access: employee
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/NameFilter'
        - { name: clientCompanyId, in: query, schema: { $ref: '#/components/schemas/Uuid' } }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WorkLocationPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createWorkLocation
      summary: Add a work location
      description: Set `latitude` and `longitude` together. `radiusM` is 300 when absent.
      tags: [organization]
      x-access: [manage_organization]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/WorkLocationInput' }
      responses:
        '201':
          description: The work location.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WorkLocation' }
        default: { $ref: '#/components/responses/Problem' }
  /work-locations/{id}:
    get:
      operationId: getWorkLocation
      summary: Read a work location
      tags: [organization]
      x-access: employee
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The work location.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WorkLocation' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateWorkLocation
      summary: Change a work location
      description: |
        409 `in_use_by_projects` for a change of `clientCompanyId` while a project uses the
        location.
      tags: [organization]
      x-access: [manage_organization]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/WorkLocationPatch' }
      responses:
        '200':
          description: The work location.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WorkLocation' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteWorkLocation
      summary: Delete a work location that nothing uses
      description: 409 `in_use_by_projects`, `in_use_by_holidays` or `in_use`.
      tags: [organization]
      x-access: [manage_organization]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Problem' }
  /work-periods:
    get:
      operationId: listWorkPeriods
      summary: List work periods by name
      description: |
        Managers and HR read all, others their default one and those of their assignments.
      tags: [organization]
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
              schema: { $ref: '#/components/schemas/WorkPeriodPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createWorkPeriod
      summary: Add a work period
      description: A period whose end is not after its start runs overnight. 422 `break_too_long`.
      tags: [organization]
      x-access: [manage_organization]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/WorkPeriodInput' }
      responses:
        '201':
          description: The work period.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WorkPeriod' }
        default: { $ref: '#/components/responses/Problem' }
  /work-periods/{id}:
    get:
      operationId: getWorkPeriod
      summary: Read a work period
      tags: [organization]
      x-access: employee
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The work period.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WorkPeriod' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateWorkPeriod
      summary: Change a work period
      description: 422 `break_too_long`.
      tags: [organization]
      x-access: [manage_organization]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/WorkPeriodPatch' }
      responses:
        '200':
          description: The work period.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WorkPeriod' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteWorkPeriod
      summary: Delete a work period that nothing uses
      description: 409 `in_use_by_assignments`, `in_use_by_employees` or `in_use`.
      tags: [organization]
      x-access: [manage_organization]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Problem' }
  /holidays:
    get:
      operationId: listHolidays
      summary: List holidays by date
      description: |
        Managers and HR read all, others those of the whole firm and of their assignments'
        locations.
      tags: [organization]
      x-access: employee
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/NameFilter'
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - { name: date, in: query, schema: { $ref: '#/components/schemas/Date' } }
        - { name: workLocationId, in: query, schema: { $ref: '#/components/schemas/Uuid' } }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HolidayPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createHoliday
      summary: Add a holiday
      description: |
        409 `holiday_exists`: the firm, and each location, has one holiday per date.
      tags: [organization]
      x-access: [manage_organization]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/HolidayInput' }
      responses:
        '201':
          description: The holiday.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Holiday' }
        default: { $ref: '#/components/responses/Problem' }
  /holidays/{id}:
    get:
      operationId: getHoliday
      summary: Read a holiday
      tags: [organization]
      x-access: employee
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The holiday.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Holiday' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateHoliday
      summary: Change a holiday
      description: 409 `holiday_exists`.
      tags: [organization]
      x-access: [manage_organization]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/HolidayPatch' }
      responses:
        '200':
          description: The holiday.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Holiday' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteHoliday
      summary: Delete a holiday
      tags: [organization]
      x-access: [manage_organization]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Problem' }
components:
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
        employeeCount: { type: integer, description: Active employees. }
        invitedEmployeeCount: { type: integer, description: Active employees who have not accepted their invite. }
        clientCompanyCount: { type: integer, description: Active clients. }
        workLocationCount: { type: integer }
        workPeriodCount: { type: integer }
        holidayCount: { type: integer, description: In the firm's current year. }
        projectCount: { type: integer }
        assignmentCount: { type: integer }
        openDeletionRequestCount: { type: integer }
    FirmPatch:
      type: object
      additionalProperties: false
      properties:
        name: { $ref: '#/components/schemas/Name' }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
        currency: { $ref: '#/components/schemas/Currency' }
    ClientCompany:
      type: object
      required: [id, firmId, name, taxId, notes, active]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        firmId: { $ref: '#/components/schemas/Uuid' }
        name: { type: string }
        taxId: { type: string, nullable: true }
        notes: { type: string, nullable: true }
        active: { type: boolean }
    ClientCompanyPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ClientCompany' } }
        nextCursor: { type: string, nullable: true }
    ClientCompanyInput:
      type: object
      additionalProperties: false
      required: [name]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        taxId: { type: string, nullable: true, maxLength: 200 }
        notes: { type: string, nullable: true, maxLength: 5000 }
        active: { type: boolean }
    ClientCompanyPatch:
      type: object
      additionalProperties: false
      properties:
        name: { $ref: '#/components/schemas/Name' }
        taxId: { type: string, nullable: true, maxLength: 200 }
        notes: { type: string, nullable: true, maxLength: 5000 }
        active: { type: boolean }
    WorkLocation:
      type: object
      required: [id, firmId, clientCompanyId, clientCompanyName, name, latitude, longitude, radiusM, timeZone]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        firmId: { $ref: '#/components/schemas/Uuid' }
        clientCompanyId: { $ref: '#/components/schemas/Uuid' }
        clientCompanyName: { type: string }
        name: { type: string }
        latitude: { type: number, format: double, nullable: true }
        longitude: { type: number, format: double, nullable: true }
        radiusM: { type: integer }
        timeZone: { type: string, nullable: true, description: Null means the firm's. }
    WorkLocationPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/WorkLocation' } }
        nextCursor: { type: string, nullable: true }
    WorkLocationInput:
      type: object
      additionalProperties: false
      required: [clientCompanyId, name]
      properties:
        clientCompanyId: { $ref: '#/components/schemas/Uuid' }
        name: { $ref: '#/components/schemas/Name' }
        latitude: { type: number, format: double, nullable: true, minimum: -90, maximum: 90 }
        longitude: { type: number, format: double, nullable: true, minimum: -180, maximum: 180 }
        radiusM: { type: integer, minimum: 1, maximum: 100000 }
        timeZone: { type: string, format: time-zone, nullable: true, maxLength: 64 }
    WorkLocationPatch:
      type: object
      additionalProperties: false
      properties:
        clientCompanyId: { $ref: '#/components/schemas/Uuid' }
        name: { $ref: '#/components/schemas/Name' }
        latitude: { type: number, format: double, nullable: true, minimum: -90, maximum: 90 }
        longitude: { type: number, format: double, nullable: true, minimum: -180, maximum: 180 }
        radiusM: { type: integer, minimum: 1, maximum: 100000 }
        timeZone: { type: string, format: time-zone, nullable: true, maxLength: 64 }
    WorkPeriodWeekdays:
      type: array
      description: 1 is Monday.
      minItems: 1
      maxItems: 7
      uniqueItems: true
      items: { type: integer, format: int32, minimum: 1, maximum: 7 }
    WorkPeriod:
      type: object
      required: [id, firmId, name, weekdays, startTime, endTime, breakMinutes, dailyTargetHours]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        firmId: { $ref: '#/components/schemas/Uuid' }
        name: { type: string }
        weekdays: { $ref: '#/components/schemas/WorkPeriodWeekdays' }
        startTime: { $ref: '#/components/schemas/TimeOfDay' }
        endTime: { $ref: '#/components/schemas/TimeOfDay' }
        breakMinutes: { type: integer }
        dailyTargetHours: { $ref: '#/components/schemas/Hours' }
    WorkPeriodPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/WorkPeriod' } }
        nextCursor: { type: string, nullable: true }
    WorkPeriodInput:
      type: object
      additionalProperties: false
      required: [name, weekdays, startTime, endTime, dailyTargetHours]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        weekdays: { $ref: '#/components/schemas/WorkPeriodWeekdays' }
        startTime: { $ref: '#/components/schemas/TimeOfDay' }
        endTime: { $ref: '#/components/schemas/TimeOfDay' }
        breakMinutes: { type: integer, minimum: 0, maximum: 1440 }
        dailyTargetHours: { type: number, minimum: 0, maximum: 24, multipleOf: 0.01, x-go-type: hours.Amount }
    WorkPeriodPatch:
      type: object
      additionalProperties: false
      properties:
        name: { $ref: '#/components/schemas/Name' }
        weekdays: { $ref: '#/components/schemas/WorkPeriodWeekdays' }
        startTime: { $ref: '#/components/schemas/TimeOfDay' }
        endTime: { $ref: '#/components/schemas/TimeOfDay' }
        breakMinutes: { type: integer, minimum: 0, maximum: 1440 }
        dailyTargetHours: { type: number, minimum: 0, maximum: 24, multipleOf: 0.01, x-go-type: hours.Amount }
    Holiday:
      type: object
      required: [id, firmId, date, name, workLocationId, workLocationName]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        firmId: { $ref: '#/components/schemas/Uuid' }
        date: { $ref: '#/components/schemas/Date' }
        name: { type: string }
        workLocationId: { $ref: '#/components/schemas/NullableUuid' }
        workLocationName: { type: string, nullable: true, description: Null for the whole firm. }
    HolidayPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Holiday' } }
        nextCursor: { type: string, nullable: true }
    HolidayInput:
      type: object
      additionalProperties: false
      required: [date, name]
      properties:
        date: { $ref: '#/components/schemas/Date' }
        name: { $ref: '#/components/schemas/Name' }
        workLocationId: { $ref: '#/components/schemas/NullableUuid' }
    HolidayPatch:
      type: object
      additionalProperties: false
      properties:
        date: { $ref: '#/components/schemas/Date' }
        name: { $ref: '#/components/schemas/Name' }
        workLocationId: { $ref: '#/components/schemas/NullableUuid' }
