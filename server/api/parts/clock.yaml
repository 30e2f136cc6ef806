paths:
  /clock-events:
    get:
      operationId: listClockEvents
      summary: List clock events by the work date of their shift, oldest first
      description: Without `employeeId`, all that the caller may read. Coordinates are shown to their owner alone.
      tags: [clock]
      x-access: employee
      parameters:
        - $ref: '#/components/parameters/EmployeeId'
        - { name: projectId, in: query, schema: { $ref: '#/components/schemas/Uuid' } }
        - { name: type, in: query, schema: { $ref: '#/components/schemas/ClockEventType' } }
        - { name: workDate, in: query, schema: { $ref: '#/components/schemas/Date' } }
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
                  items: { type: array, items: { $ref: '#/components/schemas/ClockEvent' } }
                  nextCursor: { type: string, nullable: true }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createClockEvents
      summary: Record a batch of the caller's clock events
      description: |
        Events are applied in time order, and those with equal times in batch order. Each gets its
        own result, so a refusal blocks no other event and a replay is harmless. A clock-in at the
        instant at which another shift ends is a project switch and inherits its `workDate`.

        Codes of a rejected event: `event_in_future` (over 24 h ahead), `id_conflict`,
        `invalid_position`, `project_required`, `not_found`, `project_not_active`, `not_assigned`,
        `shift_already_open`, `shift_overlap`, `shift_not_found`, `shift_closed`, `break_open`,
        `no_open_break`, `event_out_of_order`.
      tags: [clock]
      x-access: employee
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [sentAt, events]
              properties:
                sentAt:
                  type: string
                  format: date-time
                  description: The device's time of sending. Over 5 minutes off gives `clock_skew`.
                events:
                  type: array
                  maxItems: 500
                  items: { $ref: '#/components/schemas/ClockEventInput' }
      responses:
        '200':
          description: One result per event, in batch order.
          content:
            application/json:
              schema:
                type: object
                required: [results]
                properties:
                  results: { type: array, items: { $ref: '#/components/schemas/ClockEventResult' } }
        default: { $ref: '#/components/responses/Problem' }
  /shift-corrections:
    post:
      operationId: createShiftCorrection
      summary: Correct one of the caller's shifts, or add a missing one
      description: |
        The recorded events stay. The week must be a draft or rejected, except to end an open shift.
        409 `report_locked`, `shift_overlap` or `id_conflict`; 422 `end_not_after_start`,
        `shift_too_long` (over 25 h), `breaks_exceed_shift`, `event_in_future`, `project_not_active` or
        `not_assigned`.
      tags: [clock]
      x-access: employee
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ShiftCorrectionInput' }
      responses:
        '200':
          description: A replay, which changed nothing.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShiftCorrection' }
        '201':
          description: The correction.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShiftCorrection' }
        default: { $ref: '#/components/responses/Problem' }
  /shifts:
    get:
      operationId: listShifts
      summary: List shifts with their events and corrections, newest first
      description: |
        Without `employeeId`, the caller's own. `from` and `to` apply to `workDate`. An open shift
        is always its owner's newest.
      tags: [clock]
      x-access: employee
      parameters:
        - $ref: '#/components/parameters/EmployeeId'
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
                  items: { type: array, items: { $ref: '#/components/schemas/Shift' } }
                  nextCursor: { type: string, nullable: true }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    ClockEventType: { type: string, enum: [in, break_start, break_end, out] }
    ClockFlag:
      type: string
      enum: [no_location, outside_location, mock_location, clock_skew, corrected]
    ClockEventInput:
      type: object
      additionalProperties: false
      required: [id, type, at]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        type: { $ref: '#/components/schemas/ClockEventType' }
        at: { type: string, format: date-time }
        shiftId:
          type: string
          format: uuid
          nullable: true
          description: The id of the shift's clock-in. Without it, the event goes to the open shift.
        projectId:
          type: string
          format: uuid
          nullable: true
          description: Required for a clock-in. A later event has the project of its shift.
        latitude: { type: number, format: double, nullable: true, minimum: -90, maximum: 90 }
        longitude: { type: number, format: double, nullable: true, minimum: -180, maximum: 180 }
        mockLocation: { type: boolean, description: The device reports a simulated position. }
    ClockEventResult:
      type: object
      required: [id, status]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        status: { type: string, enum: [created, duplicate, rejected] }
        code: { type: string }
    ShiftCorrectionInput:
      type: object
      additionalProperties: false
      required: [id, projectId, startedAt, endedAt, breakMinutes, reason]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        shiftId:
          type: string
          format: uuid
          description: Without it, a shift is added under the correction's `id`.
        projectId: { $ref: '#/components/schemas/Uuid' }
        startedAt: { type: string, format: date-time }
        endedAt: { type: string, format: date-time }
        breakMinutes: { type: integer, minimum: 0, maximum: 1440 }
        reason: { type: string, minLength: 3, maxLength: 1000 }
    ClockEvent:
      type: object
      required:
        - id
        - employeeId
        - shiftId
        - type
        - at
        - projectId
        - workDate
        - latitude
        - longitude
        - distanceM
        - noLocation
        - flags
        - syncedAt
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        employeeId: { $ref: '#/components/schemas/Uuid' }
        shiftId: { $ref: '#/components/schemas/Uuid' }
        type: { $ref: '#/components/schemas/ClockEventType' }
        at: { type: string, format: date-time }
        projectId: { $ref: '#/components/schemas/Uuid' }
        workDate: { $ref: '#/components/schemas/Date' }
        latitude: { type: number, format: double, nullable: true }
        longitude: { type: number, format: double, nullable: true }
        distanceM:
          type: integer
          nullable: true
          description: Metres from the project's work location.
        noLocation: { type: boolean }
        flags:
          type: array
          description: Holds `corrected` when the event's shift has a correction.
          items: { $ref: '#/components/schemas/ClockFlag' }
        syncedAt: { type: string, format: date-time }
    ShiftCorrection:
      type: object
      required: [id, shiftId, projectId, startedAt, endedAt, breakMinutes, reason, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        shiftId: { $ref: '#/components/schemas/Uuid' }
        projectId: { $ref: '#/components/schemas/Uuid' }
        startedAt: { type: string, format: date-time }
        endedAt: { type: string, format: date-time }
        breakMinutes: { type: integer }
        reason: { type: string }
        createdAt: { type: string, format: date-time }
    Shift:
      type: object
      description: |
        The times are those of the latest correction, else of the events. `events` always holds
        what was recorded, and is empty for a shift that was added by hand.
      required:
        - id
        - employeeId
        - projectId
        - projectCode
        - projectName
        - workLocationName
        - timeZone
        - workDate
        - startedAt
        - endedAt
        - breakStartedAt
        - breakSeconds
        - workedSeconds
        - clockedHours
        - flags
        - events
        - corrections
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        employeeId: { $ref: '#/components/schemas/Uuid' }
        projectId: { $ref: '#/components/schemas/Uuid' }
        projectCode: { type: string }
        projectName: { type: string }
        workLocationName: { type: string, nullable: true }
        timeZone: { type: string }
        workDate: { $ref: '#/components/schemas/Date' }
        startedAt: { type: string, format: date-time }
        endedAt: { type: string, format: date-time, nullable: true }
        breakStartedAt:
          type: string
          format: date-time
          nullable: true
          description: The start of a break that has not ended.
        breakSeconds: { type: integer, description: The total of the finished breaks. }
        workedSeconds: { type: integer, description: 0 while the shift is open. }
        clockedHours: { $ref: '#/components/schemas/Hours' }
        flags: { type: array, items: { $ref: '#/components/schemas/ClockFlag' } }
        events: { type: array, items: { $ref: '#/components/schemas/ClockEvent' } }
        corrections:
          type: array
          description: Oldest first.
          items: { $ref: '#/components/schemas/ShiftCorrection' }
        previousProjects:
          type: array
          description: The projects that corrections have moved the shift from. Absent if there are none.
          x-go-type-skip-optional-pointer: true
          items: { $ref: '#/components/schemas/ShiftProjectNames' }
    ShiftProjectNames:
      type: object
      required: [projectId, projectName, workLocationName]
      properties:
        projectId: { $ref: '#/components/schemas/Uuid' }
        projectName: { type: string }
        workLocationName: { type: string, nullable: true }
