paths:
  /notifications:
    get:
      operationId: listNotifications
      summary: List the caller's notifications, newest first, in the caller's language
      tags: [notifications]
      x-access: employee
      parameters:
        - { name: unread, in: query, description: Only unread or only read ones., schema: { type: boolean } }
        - { name: kind, in: query, schema: { $ref: '#/components/schemas/NotificationKind' } }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of notifications.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
                  nextCursor: { type: string, nullable: true }
        default: { $ref: '#/components/responses/Problem' }
  /notifications/unread-count:
    get:
      operationId: getUnreadNotificationCount
      summary: Count the caller's unread notifications
      tags: [notifications]
      x-access: employee
      responses:
        '200':
          description: The count.
          content:
            application/json:
              schema:
                type: object
                required: [unreadCount]
                properties:
                  unreadCount: { type: integer }
        default: { $ref: '#/components/responses/Problem' }
  /notifications/read-all:
    post:
      operationId: markAllNotificationsRead
      summary: Mark all of the caller's notifications as read
      tags: [notifications]
      x-access: employee
      responses:
        '204': { description: None is unread. }
        default: { $ref: '#/components/responses/Problem' }
  /notifications/{id}/read:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: markNotificationRead
      summary: Mark one of the caller's notifications as read
      tags: [notifications]
      x-access: employee
      responses:
        '200':
          description: The notification. A repeat keeps its `readAt`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Notification' }
        default: { $ref: '#/components/responses/Problem' }
  /notification-preferences:
    get:
      operationId: listNotificationPreferences
      summary: List the caller's switches, one per kind that their permissions let them receive
      tags: [notifications]
      x-access: employee
      responses:
        '200':
          description: Every switch. A kind is enabled until it is switched off.
          content:
            application/json:
              schema:
                type: object
                required: [preferences]
                properties:
                  preferences: { type: array, items: { $ref: '#/components/schemas/NotificationPreference' } }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateNotificationPreference
      summary: Switch one kind on or off
      description: A kind that is off is neither stored nor pushed.
      tags: [notifications]
      x-access: employee
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NotificationPreference' }
      responses:
        '200':
          description: The switch.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationPreference' }
        default: { $ref: '#/components/responses/Problem' }
  /push-tokens:
    post:
      operationId: registerPushToken
      summary: Register the phone of the caller's session for push
      description: |
        The token replaces the session's previous one, leaves any other session that had it, and is
        removed when the session ends.
      tags: [notifications]
      x-access: employee
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [platform, token, appId]
              properties:
                platform: { $ref: '#/components/schemas/PushPlatform' }
                token:
                  type: string
                  description: The native APNs or FCM device token.
                  pattern: '^[A-Za-z0-9_:-]+$'
                  maxLength: 1024
                appId:
                  type: string
                  description: The iOS bundle identifier or the Android package name.
                  pattern: '^[A-Za-z0-9_.-]+$'
                  maxLength: 200
      responses:
        '204': { description: The token is registered. }
        default: { $ref: '#/components/responses/Problem' }
  /reminders:
    post:
      operationId: remindMissingReports
      summary: Remind everyone on the caller's list of missing reports
      description: |
        A person gets at most one such reminder per week and day. 422 `week_not_started`.
      tags: [notifications]
      x-access: [decide_reports]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [weekStart]
              properties:
                weekStart: { $ref: '#/components/schemas/Date' }
      responses:
        '200':
          description: The outcome.
          content:
            application/json:
              schema:
                type: object
                required: [missingCount, remindedCount]
                properties:
                  missingCount: { type: integer }
                  remindedCount:
                    type: integer
                    description: Leaves out those already reminded today and those who switched reminders off.
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    NotificationKind:
      type: string
      description: The phone raises `shift_overrun` itself; the server stores only its switch.
      enum:
        - report_submitted
        - report_approved
        - report_rejected
        - report_missing
        - reports_waiting
        - leave_requested
        - leave_approved
        - leave_rejected
        - leave_cancelled
        - task_assigned
        - task_commented
        - assignment_changed
        - budget_warning
        - budget_exceeded
        - timesheet_signed
        - timesheet_disputed
        - deletion_requested
        - shift_overrun
    Notification:
      type: object
      required: [id, kind, title, body, subjectId, weekStart, createdAt, readAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        kind: { $ref: '#/components/schemas/NotificationKind' }
        title: { type: string }
        body: { type: string }
        subjectId:
          type: string
          format: uuid
          nullable: true
          description: |
            The report, leave request, task, project, client timesheet or deletion request. Null
            for a reminder.
        weekStart: { $ref: '#/components/schemas/NullableDate' }
        createdAt: { type: string, format: date-time }
        readAt: { type: string, format: date-time, nullable: true }
    NotificationPreference:
      type: object
      additionalProperties: false
      required: [kind, enabled]
      properties:
        kind: { $ref: '#/components/schemas/NotificationKind' }
        enabled: { type: boolean }
    PushPlatform: { type: string, enum: [ios, android] }
