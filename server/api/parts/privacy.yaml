paths:
  /deletion-requests:
    get:
      operationId: listDeletionRequests
      summary: List the caller's deletion requests or, for HR, the firm's
      description: |
        The newest comes first. `search` matches the employee. `from` and `to` apply to `createdAt`,
        as dates in the firm's time zone.
      tags: [privacy]
      x-access: employee
      parameters:
        - $ref: '#/components/parameters/EmployeeId'
        - { name: status, in: query, schema: { $ref: '#/components/schemas/DeletionRequestStatus' } }
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/DeletionRequest' } }
                  nextCursor: { type: string, nullable: true }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createDeletionRequest
      summary: Ask HR to delete the caller's personal data
      description: While a request is open, the answer is 200 with that request.
      tags: [privacy]
      x-access: employee
      responses:
        '200': { $ref: '#/components/responses/DeletionRequest' }
        '201': { $ref: '#/components/responses/DeletionRequest' }
        default: { $ref: '#/components/responses/Problem' }
  /deletion-requests/{id}:
    get:
      operationId: getDeletionRequest
      summary: Read a deletion request
      tags: [privacy]
      x-access: employee
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200': { $ref: '#/components/responses/DeletionRequest' }
        default: { $ref: '#/components/responses/Problem' }
  /deletion-requests/{id}/approve:
    post:
      operationId: approveDeletionRequest
      summary: Deactivate the employee and erase their personal data
      description: |
        Hours, totals, amounts, work descriptions and comments stay. The employee's name becomes
        `Former employee N`, numbered within the firm, and their address and number become empty.
        409 `deletion_request_decided` or `last_hr_administrator`.
      tags: [privacy]
      x-access: [manage_people]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200': { $ref: '#/components/responses/DeletionRequest' }
        default: { $ref: '#/components/responses/Problem' }
  /deletion-requests/{id}/decline:
    post:
      operationId: declineDeletionRequest
      summary: Decline a deletion request
      description: The employee may ask again. 409 `deletion_request_decided`.
      tags: [privacy]
      x-access: [manage_people]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200': { $ref: '#/components/responses/DeletionRequest' }
        default: { $ref: '#/components/responses/Problem' }
  /employees/{id}/deletion-requests:
    post:
      operationId: recordDeletionRequest
      summary: Record a deletion request that reached HR outside the app
      description: |
        A deactivated employee cannot sign in to ask. While a request is open, the answer is 200
        with that request. 409 `employee_anonymized`.
      tags: [privacy]
      x-access: [manage_people]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200': { $ref: '#/components/responses/DeletionRequest' }
        '201': { $ref: '#/components/responses/DeletionRequest' }
        default: { $ref: '#/components/responses/Problem' }
  /me/data-export:
    get:
      operationId: exportPersonalData
      summary: Download everything held about the caller
      description: |
        A ZIP archive with `data.json`, which has one array of rows per kind of record, and the
        caller's uploads under `attachments/`. It holds no credential, rate or amount.
      tags: [privacy]
      x-access: employee
      responses:
        '200': { $ref: '#/components/responses/ExportFile' }
        default: { $ref: '#/components/responses/Problem' }
components:
  responses:
    DeletionRequest:
      description: The deletion request.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/DeletionRequest' }
  schemas:
    DeletionRequestStatus: { type: string, enum: [open, done, declined] }
    DeletionRequest:
      type: object
      required: [id, employeeId, employeeName, status, createdAt, decidedBy, decidedByName, decidedAt, isLastHrAdministrator]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        employeeId: { $ref: '#/components/schemas/Uuid' }
        employeeName: { type: string }
        status: { $ref: '#/components/schemas/DeletionRequestStatus' }
        createdAt: { type: string, format: date-time }
        decidedBy: { $ref: '#/components/schemas/NullableUuid' }
        decidedByName: { type: string, nullable: true }
        decidedAt: { type: string, format: date-time, nullable: true }
        isLastHrAdministrator: { type: boolean, description: An approval is then refused. }
