paths:
  /clock-events:
    get:
      operationId: listClockEvents
      summary: List clock events by the work date of their shift, oldest first
      description: Without `employeeId`, the caller's own. Coordinates are shown to their owner alone.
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
                  items: { type: array, items: { $ref: '#/components/schemas/ClockEvent' } }
                  nextCursor: { type: string, nullable: true }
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
