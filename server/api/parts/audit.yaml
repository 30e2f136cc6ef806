paths:
  /audit-events:
    get:
      operationId: listAuditEvents
      summary: List who changed what and when
      description: |
        The newest comes first. `from` and `to` are dates in the firm's time zone. Without
        `manage_billing`, rates are left out, and so is an event that changed nothing else.
      tags: [audit]
      x-access: [manage_people]
      parameters:
        - name: employeeId
          in: query
          description: Changes to this employee's records, and changes that they made.
          schema: { $ref: '#/components/schemas/Uuid' }
        - { name: entity, in: query, schema: { $ref: '#/components/schemas/AuditEntity' } }
        - { name: action, in: query, schema: { $ref: '#/components/schemas/AuditAction' } }
        - { name: actorId, in: query, schema: { $ref: '#/components/schemas/Uuid' } }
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
                  items: { type: array, items: { $ref: '#/components/schemas/AuditEvent' } }
                  nextCursor: { type: string, nullable: true }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    AuditEntity:
      type: string
      enum: [employee, assignment, time_entry, time_report, shift, leave_request, deletion_request]
    AuditAction:
      type: string
      enum: [created, updated, deleted, submitted, approved, rejected, cancelled, corrected, deactivated, reactivated, anonymized]
    AuditEvent:
      type: object
      description: |
        `projectName`, `startDate`, `endDate` and `timeZone` describe the changed row as it is now,
        and are null where it has none.
      required:
        - id
        - createdAt
        - actorId
        - actorName
        - employeeId
        - employeeName
        - entity
        - entityId
        - action
        - projectName
        - startDate
        - endDate
        - timeZone
        - changes
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        createdAt: { type: string, format: date-time }
        actorId: { $ref: '#/components/schemas/Uuid' }
        actorName: { type: string }
        employeeId: { $ref: '#/components/schemas/Uuid' }
        employeeName: { type: string }
        entity: { $ref: '#/components/schemas/AuditEntity' }
        entityId: { $ref: '#/components/schemas/Uuid' }
        action: { $ref: '#/components/schemas/AuditAction' }
        projectName: { type: string, nullable: true }
        startDate: { $ref: '#/components/schemas/NullableDate' }
        endDate: { $ref: '#/components/schemas/NullableDate' }
        timeZone: { type: string, nullable: true }
        changes: { type: array, items: { $ref: '#/components/schemas/AuditChange' } }
    AuditChange:
      type: object
      description: |
        Values are text, and roles are joined with commas. The values of `fullName`, `employeeNo`,
        `email` and `phone` are never recorded. Where a value is an id, `fromName` or `toName` is
        the name of its row, or null when the row has been deleted.
      required: [field, from, to, fromName, toName]
      properties:
        field: { $ref: '#/components/schemas/AuditField' }
        from: { type: string, nullable: true }
        to: { type: string, nullable: true }
        fromName: { type: string, nullable: true }
        toName: { type: string, nullable: true }
    AuditField:
      type: string
      enum:
        - fullName
        - employeeNo
        - email
        - phone
        - hireDate
        - roles
        - defaultWorkPeriodId
        - approverId
        - projectId
        - workDate
        - weekStart
        - startDate
        - endDate
        - startedAt
        - endedAt
        - breakMinutes
        - role
        - workPeriodId
        - hourlyRate
        - hours
        - totalHours
        - billable
        - description
        - status
        - comment
        - attachmentCount
