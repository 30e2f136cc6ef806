paths:
  /employee-imports:
    post:
      operationId: importEmployees
      summary: Preview or import the employees of a CSV or XLSX file
      description: |
        Rows are matched on the e-mail address. A field whose column is absent is never changed.
        Without `dryRun`, every row is stored or none is, and new employees are invited after the
        commit. A wrong row is then a 422 `import_has_errors` or `import_date_order_required`.

        A file that cannot be read is a 422 in both modes: `import_empty`, `import_encoding`,
        `import_legacy_format`, `import_unreadable`, `import_header_missing`,
        `import_several_sheets`, `import_too_many_rows` (10,000), `import_too_many_columns` (256) or
        `import_expands_too_far`.
      tags: [people]
      x-access: [manage_people]
      parameters:
        - { name: dryRun, in: query, schema: { type: boolean } }
        - name: dateOrder
          in: query
          description: How to read `03/04/2024`. When absent, the other dates of the column decide.
          schema: { $ref: '#/components/schemas/EmployeeImportDateOrder' }
        - name: columns
          in: query
          description: |
            Overrides the recognized headers with `index:field` pairs, such as `0:email,7:ignored`.
            The first column has the index 0, and a field is an `EmployeeImportField`.
          schema: { type: string, maxLength: 4000, pattern: '^\d{1,3}:[A-Za-z]+(,\d{1,3}:[A-Za-z]+)*$' }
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
        '200':
          description: What the import did, or would do.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EmployeeImport' }
        default: { $ref: '#/components/responses/Problem' }
  /employee-imports/template:
    get:
      operationId: getEmployeeImportTemplate
      summary: Download a file with the import's headers, in the caller's language
      tags: [people]
      x-access: [manage_people]
      parameters:
        - { name: format, in: query, required: true, schema: { $ref: '#/components/schemas/EmployeeImportFormat' } }
      responses:
        '200': { $ref: '#/components/responses/ExportFile' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    EmployeeImportFormat: { type: string, enum: [csv, xlsx] }
    EmployeeImportDateOrder: { type: string, enum: [day_first, month_first] }
    EmployeeImportAction: { type: string, enum: [create, update, unchanged, error] }
    EmployeeImportField:
      type: string
      enum: [fullName, firstName, lastName, employeeNo, email, phone, hireDate, roles, approver, workPeriod, ignored]
    EmployeeImport:
      type: object
      required: [columns, rows]
      properties:
        columns: { type: array, items: { $ref: '#/components/schemas/EmployeeImportColumn' } }
        rows: { type: array, items: { $ref: '#/components/schemas/EmployeeImportRow' } }
    EmployeeImportColumn:
      type: object
      required: [index, header, field, example]
      properties:
        index: { type: integer }
        header: { type: string }
        field: { $ref: '#/components/schemas/EmployeeImportField' }
        example: { type: string, description: The column's first value. }
    EmployeeImportRow:
      type: object
      required: [line, action, employee, changedFields, errors]
      properties:
        line: { type: integer, description: The 1-based line of the file or row of the sheet. }
        action: { $ref: '#/components/schemas/EmployeeImportAction' }
        employee: { $ref: '#/components/schemas/EmployeeImportValues' }
        changedFields: { type: array, items: { $ref: '#/components/schemas/EmployeeImportField' } }
        errors: { type: array, items: { $ref: '#/components/schemas/EmployeeImportError' } }
    EmployeeImportValues:
      type: object
      description: The employee after the import. A wrong row has the values that could be read.
      required: [id, fullName, employeeNo, email, phone, hireDate, roles, approverEmail, approverName, defaultWorkPeriodName]
      properties:
        id: { type: string, format: uuid, nullable: true, description: Null for a new employee in a dry run. }
        fullName: { type: string }
        employeeNo: { type: string }
        email: { type: string }
        phone: { type: string, nullable: true }
        hireDate: { $ref: '#/components/schemas/NullableDate' }
        roles: { type: array, items: { $ref: '#/components/schemas/Role' } }
        approverEmail: { type: string, nullable: true }
        approverName: { type: string, nullable: true }
        defaultWorkPeriodName: { type: string, nullable: true }
    EmployeeImportError:
      type: object
      required: [code, value]
      properties:
        field: { $ref: '#/components/schemas/EmployeeImportField' }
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
        value: { type: string, description: The start of the cell's text. }
