paths:
  /holiday-calendars:
    get:
      operationId: listHolidayCalendars
      summary: List the countries and regions whose public holidays are known
      tags: [organization]
      x-access: [manage_organization]
      responses:
        '200':
          description: The calendars.
          content:
            application/json:
              schema:
                type: object
                required: [calendars]
                properties:
                  calendars: { type: array, items: { $ref: '#/components/schemas/HolidayCalendar' } }
        default: { $ref: '#/components/responses/Problem' }
  /public-holidays:
    get:
      operationId: listPublicHolidays
      summary: Propose a calendar's public holidays for one year
      description: A holiday that is observed on another day is proposed on both. Nothing is stored.
      tags: [organization]
      x-access: [manage_organization]
      parameters:
        - { name: calendar, in: query, required: true, schema: { type: string, maxLength: 10, example: DE-BY } }
        - $ref: '#/components/parameters/HolidayYear'
      responses:
        '200': { $ref: '#/components/responses/ProposedHolidays' }
        default: { $ref: '#/components/responses/Problem' }
  /holiday-previews:
    post:
      operationId: previewHolidayFile
      summary: Propose the days that an iCalendar file has in one year
      description: |
        Nothing is stored. 422 `calendar_invalid`, `calendar_encoding`, `calendar_date_invalid`,
        `calendar_rule_unsupported` or `calendar_too_large`.
      tags: [organization]
      x-access: [manage_organization]
      parameters:
        - $ref: '#/components/parameters/HolidayYear'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
      responses:
        '200': { $ref: '#/components/responses/ProposedHolidays' }
        default: { $ref: '#/components/responses/Problem' }
  /holiday-imports:
    post:
      operationId: importHolidays
      summary: Add several holidays to the firm or to one location
      description: A date that is already a holiday there, or in the whole firm, is skipped.
      tags: [organization]
      x-access: [manage_organization]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/HolidayImportInput' }
      responses:
        '200':
          description: What was added.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HolidayImportResult' }
        default: { $ref: '#/components/responses/Problem' }
components:
  parameters:
    HolidayYear: { name: year, in: query, required: true, schema: { type: integer, minimum: 2000, maximum: 2100 } }
  responses:
    ProposedHolidays:
      description: One item per date, in order.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/HolidayProposal' }
  schemas:
    HolidayCalendar:
      type: object
      required: [code, country, region]
      properties:
        code: { type: string }
        country: { type: string, description: ISO 3166-1 alpha-2 code. }
        region: { type: string, description: Empty for the whole country. }
    ProposedHoliday:
      type: object
      required: [date, name]
      properties:
        date: { $ref: '#/components/schemas/Date' }
        name: { type: string, description: Empty for an event without a title. }
    HolidayProposal:
      type: object
      required: [holidays]
      properties:
        holidays: { type: array, items: { $ref: '#/components/schemas/ProposedHoliday' } }
    HolidayImportItem:
      type: object
      additionalProperties: false
      required: [date, name]
      properties:
        date: { $ref: '#/components/schemas/Date' }
        name: { $ref: '#/components/schemas/Name' }
    HolidayImportInput:
      type: object
      additionalProperties: false
      required: [holidays]
      properties:
        workLocationId: { $ref: '#/components/schemas/NullableUuid' }
        holidays:
          type: array
          minItems: 1
          maxItems: 500
          items: { $ref: '#/components/schemas/HolidayImportItem' }
    HolidayImportResult:
      type: object
      required: [createdCount]
      properties:
        createdCount: { type: integer }
