openapi: 3.0.3
info:
  title: Sitehour API
  version: 1.0.0
  description: |
    Every operation declares its policy in `x-access`: `public`, `account` (signed in, with or
    without an employee profile), `employee` (any active employee), or a list of permissions of
    which the caller needs one. Row visibility narrows that further.
    Strings in a JSON body are trimmed before validation, except those with `format: password`.
security:
  - accessToken: []
paths:
  /healthz:
    get:
      operationId: getLiveness
      summary: Report that the process is alive
      tags: [operation]
      x-access: public
      security: []
      responses:
        '200': { $ref: '#/components/responses/Health' }
        default: { $ref: '#/components/responses/Problem' }
  /readyz:
    get:
      operationId: getReadiness
      summary: Report that the database answers
      tags: [operation]
      x-access: public
      security: []
      responses:
        '200': { $ref: '#/components/responses/Health' }
        default: { $ref: '#/components/responses/Problem' }
components:
  securitySchemes:
    accessToken: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    Id: { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Uuid' } }
    Limit:
      name: limit
      in: query
      description: Rows per page, 50 when absent.
      schema: { type: integer, minimum: 1, maximum: 200 }
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: { type: string, maxLength: 4000 }
    Search:
      name: search
      in: query
      description: Text to find, ignoring case and accents.
      schema: { type: string, maxLength: 200 }
    From: { name: from, in: query, description: Inclusive., schema: { $ref: '#/components/schemas/Date' } }
    To: { name: to, in: query, description: Inclusive., schema: { $ref: '#/components/schemas/Date' } }
    NameFilter: { name: name, in: query, description: In any letter case., schema: { $ref: '#/components/schemas/Name' } }
    EmployeeId: { name: employeeId, in: query, schema: { $ref: '#/components/schemas/Uuid' } }
    ProjectId: { name: projectId, in: query, schema: { $ref: '#/components/schemas/Uuid' } }
  responses:
    Health:
      description: The check passed.
      content:
        application/json:
          schema:
            type: object
            required: [status]
            properties:
              status: { type: string }
    Problem:
      description: |
        400 malformed, 401 unauthenticated, 403 not allowed, 404 missing or another firm's,
        409 state conflict, 413 too large, 422 validation or business rule, 429 throttled,
        503 database unavailable.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
  schemas:
    Problem:
      type: object
      description: RFC 9457 problem details. Clients act on `code`; `detail` is for developers.
      required: [title, status, code, detail]
      properties:
        title: { type: string }
        status: { type: integer }
        code: { type: string }
        detail: { type: string }
        errors:
          type: array
          items: { $ref: '#/components/schemas/FieldError' }
    FieldError:
      type: object
      required: [field, code]
      properties:
        field: { type: string, description: 'Dotted path, such as `events.0.at`.' }
        code:
          type: string
          description: |
            `required`, `unknown_field`, `invalid_type`, `invalid_format`, `invalid_value`,
            `invalid_step`, `too_short`, `too_long`, `too_small`, `too_large`, `too_few`,
            `too_many`, or the code of a business rule.
    Uuid: { type: string, format: uuid }
    NullableUuid: { type: string, format: uuid, nullable: true }
    Date: { type: string, format: date, example: '2027-01-14', x-go-type: calendar.Date }
    NullableDate: { type: string, format: date, nullable: true, x-go-type: calendar.Date }
    TimeOfDay:
      type: string
      pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$'
      example: '08:00'
      x-go-type: calendar.TimeOfDay
    Hours: { type: number, description: Exact to two decimals., x-go-type: hours.Amount }
    NullableHours: { type: number, nullable: true, x-go-type: hours.Amount }
    Name: { type: string, minLength: 1, maxLength: 200 }
    Email: { type: string, format: email, maxLength: 254, x-go-type: string }
    TimeZone: { type: string, format: time-zone, maxLength: 64, example: Europe/Berlin }
    Currency: { type: string, format: currency, description: ISO 4217 code., example: EUR }
    Language: { type: string, enum: [en, pt-BR, es] }
    Role: { type: string, enum: [employee, manager, hr] }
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
    Firm:
      type: object
      required: [id, name, timeZone, currency, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        name: { type: string }
        timeZone: { type: string }
        currency: { type: string }
        createdAt: { type: string, format: date-time }
