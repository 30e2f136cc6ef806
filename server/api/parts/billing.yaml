paths:
  /unbilled-hours:
    get:
      operationId: listUnbilledHours
      summary: List, per client, the approved billable hours that are on no timesheet
      tags: [billing]
      x-access: [manage_billing]
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page, by the client's name.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UnbilledHoursPage' }
        default: { $ref: '#/components/responses/Problem' }
  /client-timesheets:
    get:
      operationId: listClientTimesheets
      summary: List client timesheets, the newest first
      description: '`from` and `to` select overlapping periods; `search` reads the number and the client.'
      tags: [billing]
      x-access: [manage_billing]
      parameters:
        - { name: clientCompanyId, in: query, schema: { $ref: '#/components/schemas/Uuid' } }
        - name: projectId
          in: query
          description: Selects the timesheets that hold hours of the project.
          schema: { $ref: '#/components/schemas/Uuid' }
        - { name: status, in: query, schema: { $ref: '#/components/schemas/ClientTimesheetStatus' } }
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
              schema: { $ref: '#/components/schemas/ClientTimesheetPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createClientTimesheet
      summary: Fix a client's approved, billable and unbilled hours of a period, with their rates
      description: |
        409 `timesheet_no_hours`; 422 `timesheet_end_before_start`, `timesheet_range_too_long` past
        366 days, `timesheet_project_mismatch` for another client's project, or
        `timesheet_too_many_lines` past 100,000 lines, or `timesheet_too_much_text` when the
        descriptions print as over 250,000 lines, counting one per 50 characters and per line break.
      tags: [billing]
      x-access: [manage_billing]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [clientCompanyId, from, to]
              properties:
                clientCompanyId: { $ref: '#/components/schemas/Uuid' }
                projectId: { $ref: '#/components/schemas/NullableUuid' }
                from: { $ref: '#/components/schemas/Date' }
                to: { $ref: '#/components/schemas/Date' }
      responses:
        '201': { $ref: '#/components/responses/ClientTimesheet' }
        default: { $ref: '#/components/responses/Problem' }
  /client-timesheets/preview:
    get:
      operationId: previewClientTimesheet
      summary: Show what a new timesheet would hold and leave out
      description: The codes of `createClientTimesheet` that concern the period and the project.
      tags: [billing]
      x-access: [manage_billing]
      parameters:
        - { name: clientCompanyId, in: query, required: true, schema: { $ref: '#/components/schemas/Uuid' } }
        - $ref: '#/components/parameters/ProjectId'
        - { name: from, in: query, required: true, schema: { $ref: '#/components/schemas/Date' } }
        - { name: to, in: query, required: true, schema: { $ref: '#/components/schemas/Date' } }
      responses:
        '200':
          description: The preview.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ClientTimesheetPreview' }
        default: { $ref: '#/components/responses/Problem' }
  /client-timesheets/{id}:
    get:
      operationId: getClientTimesheet
      summary: Read a client timesheet with its summary and history
      tags: [billing]
      x-access: [manage_billing]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200': { $ref: '#/components/responses/ClientTimesheet' }
        default: { $ref: '#/components/responses/Problem' }
  /client-timesheets/{id}/lines:
    get:
      operationId: listClientTimesheetLines
      summary: List a timesheet's lines in their printed order
      tags: [billing]
      x-access: [manage_billing]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ClientTimesheetLinePage' }
        default: { $ref: '#/components/responses/Problem' }
  /client-timesheets/{id}/export:
    get:
      operationId: exportClientTimesheet
      summary: Download a timesheet in the caller's language
      tags: [billing]
      x-access: [manage_billing]
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: format, in: query, required: true, schema: { $ref: '#/components/schemas/ClientTimesheetFormat' } }
        - name: includeAmounts
          in: query
          description: False leaves out rates and amounts. True when absent.
          schema: { type: boolean }
        - $ref: '#/components/parameters/CsvDecimalMark'
      responses:
        '200': { $ref: '#/components/responses/ExportFile' }
        default: { $ref: '#/components/responses/Problem' }
  /client-timesheets/{id}/send:
    post:
      operationId: sendClientTimesheet
      summary: Mail each contact a link on which to sign or dispute the timesheet
      description: |
        The mail and the page are in the caller's language. Earlier links stay valid.
        409 `timesheet_not_sendable` unless it is a draft, sent or disputed.
      tags: [billing]
      x-access: [manage_billing]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [emails]
              properties:
                emails: { type: array, minItems: 1, maxItems: 10, items: { $ref: '#/components/schemas/Email' } }
                includeAmounts: { type: boolean, description: False hides rates and amounts from these contacts. True when absent. }
      responses:
        '200': { $ref: '#/components/responses/ClientTimesheet' }
        default: { $ref: '#/components/responses/Problem' }
  /client-timesheets/{id}/invoice:
    post:
      operationId: invoiceClientTimesheet
      summary: Mark a timesheet as invoiced
      description: It need not be signed, since a client may sign on paper. 409 `timesheet_invoiced` or `timesheet_void`.
      tags: [billing]
      x-access: [manage_billing]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                invoiceNumber: { type: string, maxLength: 200 }
      responses:
        '200': { $ref: '#/components/responses/ClientTimesheet' }
        default: { $ref: '#/components/responses/Problem' }
  /client-timesheets/{id}/void:
    post:
      operationId: voidClientTimesheet
      summary: Void a timesheet, which releases its entries and ends its links
      description: 409 `timesheet_void`.
      tags: [billing]
      x-access: [manage_billing]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200': { $ref: '#/components/responses/ClientTimesheet' }
        default: { $ref: '#/components/responses/Problem' }
components:
  responses:
    ClientTimesheet:
      description: The timesheet.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ClientTimesheet' }
  schemas:
    ClientTimesheetStatus: { type: string, enum: [draft, sent, signed, disputed, invoiced, void] }
    ClientTimesheetFormat: { type: string, enum: [pdf, xlsx, csv] }
    SignOffDelivery: { type: string, enum: [pending, mailed, failed] }
    BillingAmount:
      type: string
      description: The sum of lines that are each rounded half up to the currency's minor unit.
      example: '67.89'
    UnbilledHoursPage:
      type: object
      required: [items, nextCursor, currency]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/UnbilledHours' } }
        nextCursor: { type: string, nullable: true }
        currency: { type: string }
    UnbilledHours:
      type: object
      required: [clientCompanyId, clientName, hours, unratedHours, amount, firstDate, lastDate]
      properties:
        clientCompanyId: { $ref: '#/components/schemas/Uuid' }
        clientName: { type: string }
        hours: { $ref: '#/components/schemas/Hours' }
        unratedHours: { $ref: '#/components/schemas/Hours' }
        amount: { $ref: '#/components/schemas/BillingAmount' }
        firstDate: { $ref: '#/components/schemas/Date' }
        lastDate: { $ref: '#/components/schemas/Date' }
    ClientTimesheetPerson:
      type: object
      description: One employee's hours at one rate. Rate and amount are null for hours without a rate.
      required: [employeeId, employeeName, hours, hourlyRate, amount]
      properties:
        employeeId: { $ref: '#/components/schemas/Uuid' }
        employeeName: { type: string }
        hours: { $ref: '#/components/schemas/Hours' }
        hourlyRate: { type: string, nullable: true }
        amount: { type: string, nullable: true }
    ClientTimesheetPreview:
      type: object
      required: [currency, lineCount, totalHours, totalAmount, billedHours, people, unapproved, missingRates]
      properties:
        currency: { type: string }
        lineCount: { type: integer }
        totalHours: { $ref: '#/components/schemas/Hours' }
        totalAmount: { $ref: '#/components/schemas/BillingAmount' }
        billedHours: { type: number, x-go-type: hours.Amount, description: Hours of the period that are on another timesheet. }
        people: { type: array, items: { $ref: '#/components/schemas/ClientTimesheetPerson' } }
        unapproved: { type: array, items: { $ref: '#/components/schemas/UnapprovedHours' } }
        missingRates: { type: array, items: { $ref: '#/components/schemas/MissingRate' } }
    UnapprovedHours:
      type: object
      description: Billable hours of the period in one report that is not approved.
      required: [employeeId, employeeName, reportId, weekStart, reportStatus, hours]
      properties:
        employeeId: { $ref: '#/components/schemas/Uuid' }
        employeeName: { type: string }
        reportId: { $ref: '#/components/schemas/Uuid' }
        weekStart: { $ref: '#/components/schemas/Date' }
        reportStatus: { type: string, enum: [draft, submitted, rejected] }
        hours: { $ref: '#/components/schemas/Hours' }
    MissingRate:
      type: object
      description: Hours that would be on the timesheet without an amount.
      required: [employeeId, employeeName, projectId, projectName, hours]
      properties:
        employeeId: { $ref: '#/components/schemas/Uuid' }
        employeeName: { type: string }
        projectId: { $ref: '#/components/schemas/Uuid' }
        projectName: { type: string }
        hours: { $ref: '#/components/schemas/Hours' }
    ClientTimesheetPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ClientTimesheetSummary' } }
        nextCursor: { type: string, nullable: true }
    ClientTimesheetSummary:
      type: object
      required:
        [id, number, clientCompanyId, clientName, projectId, from, to, status, currency, lineCount, totalHours, unratedHours, totalAmount, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        number: { type: string, example: TS-0042 }
        clientCompanyId: { $ref: '#/components/schemas/Uuid' }
        clientName: { type: string }
        projectId: { $ref: '#/components/schemas/NullableUuid' }
        from: { $ref: '#/components/schemas/Date' }
        to: { $ref: '#/components/schemas/Date' }
        status: { $ref: '#/components/schemas/ClientTimesheetStatus' }
        currency: { type: string }
        lineCount: { type: integer }
        totalHours: { $ref: '#/components/schemas/Hours' }
        unratedHours: { type: number, x-go-type: hours.Amount, description: The part of `totalHours` without a rate. }
        totalAmount: { $ref: '#/components/schemas/BillingAmount' }
        createdAt: { type: string, format: date-time }
    ClientTimesheet:
      allOf:
        - $ref: '#/components/schemas/ClientTimesheetSummary'
        - type: object
          required: [projects, people, events, contacts, suggestedEmails]
          properties:
            projects: { type: array, items: { $ref: '#/components/schemas/ClientTimesheetProject' } }
            people: { type: array, items: { $ref: '#/components/schemas/ClientTimesheetPerson' } }
            events: { type: array, description: Oldest first., items: { $ref: '#/components/schemas/ClientTimesheetEvent' } }
            contacts: { type: array, description: The newest link of each address., items: { $ref: '#/components/schemas/SignOffContact' } }
            suggestedEmails: { type: array, description: Who last got a timesheet of this client., items: { type: string } }
    ClientTimesheetProject:
      type: object
      required: [projectId, code, name, purchaseOrderNumber]
      properties:
        projectId: { $ref: '#/components/schemas/Uuid' }
        code: { type: string }
        name: { type: string }
        purchaseOrderNumber: { type: string, nullable: true }
    ClientTimesheetEvent:
      type: object
      required: [id, status, createdAt, actorName, contactEmail, comment]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        status: { $ref: '#/components/schemas/ClientTimesheetStatus' }
        createdAt: { type: string, format: date-time }
        actorName: { type: string, description: "The employee's or signer's name, else the contact's address." }
        contactEmail: { type: string, nullable: true }
        comment: { type: string, nullable: true, description: A dispute's reason or an invoice's number. }
    SignOffContact:
      type: object
      required: [email, delivery, includesAmounts, expiresAt]
      properties:
        email: { type: string }
        delivery: { $ref: '#/components/schemas/SignOffDelivery' }
        includesAmounts: { type: boolean }
        expiresAt: { type: string, format: date-time }
    ClientTimesheetLinePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ClientTimesheetLine' } }
        nextCursor: { type: string, nullable: true }
    ClientTimesheetLine:
      type: object
      required: [entryId, workDate, employeeId, employeeName, projectId, projectCode, description, hours, hourlyRate, amount]
      properties:
        entryId: { $ref: '#/components/schemas/Uuid' }
        workDate: { $ref: '#/components/schemas/Date' }
        employeeId: { $ref: '#/components/schemas/Uuid' }
        employeeName: { type: string }
        projectId: { $ref: '#/components/schemas/Uuid' }
        projectCode: { type: string }
        description: { type: string }
        hours: { $ref: '#/components/schemas/Hours' }
        hourlyRate: { type: string, nullable: true }
        amount: { type: string, nullable: true }
