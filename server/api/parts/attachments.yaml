paths:
  /time-reports/{id}/attachments:
    post:
      operationId: createAttachment
      summary: Attach a photo or PDF to one of the caller's reports, in any status
      description: |
        The content must be PDF, JPEG, PNG, HEIC, HEIF, AVIF or WebP, whatever its name and declared
        type. 413 above 10 MiB. 422 `attachment_empty`, `attachment_type_unsupported`, or
        `attachment_limit_reached` past 20 files a report.
      tags: [attachments]
      x-access: employee
      parameters:
        - $ref: '#/components/parameters/Id'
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
        '201':
          description: The attachment.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Attachment' }
        '200':
          description: The report already has a file with this content. Nothing was stored.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Attachment' }
        default: { $ref: '#/components/responses/Problem' }
  /attachments:
    get:
      operationId: listAttachments
      summary: List the attachments of the reports that the caller may read, oldest first
      tags: [attachments]
      x-access: employee
      parameters:
        - { name: reportId, in: query, schema: { $ref: '#/components/schemas/Uuid' } }
        - $ref: '#/components/parameters/EmployeeId'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AttachmentPage' }
        default: { $ref: '#/components/responses/Problem' }
  /attachments/{id}:
    delete:
      operationId: deleteAttachment
      summary: Remove one of the caller's attachments and its file
      tags: [attachments]
      x-access: employee
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Removed. }
        default: { $ref: '#/components/responses/Problem' }
  /attachments/{id}/file:
    get:
      operationId: downloadAttachment
      summary: Download an attachment of a report that the caller may read
      tags: [attachments]
      x-access: employee
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200': { $ref: '#/components/responses/ExportFile' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    Attachment:
      type: object
      required: [id, reportId, employeeId, weekStart, fileName, contentType, byteCount, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        reportId: { $ref: '#/components/schemas/Uuid' }
        employeeId: { $ref: '#/components/schemas/Uuid' }
        weekStart: { $ref: '#/components/schemas/Date' }
        fileName: { type: string, description: 'The uploaded name, with the extension of its content.' }
        contentType: { type: string, description: Detected from the content., example: image/heic }
        byteCount: { type: integer }
        createdAt: { type: string, format: date-time }
    AttachmentPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Attachment' } }
        nextCursor: { type: string, nullable: true }
