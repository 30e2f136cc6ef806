paths:
  /me/schedule:
    get:
      operationId: getMySchedule
      summary: Read what decides the caller's working days, past and future
      description: The app keeps it, and derives shifts, target hours and eligible projects offline.
      tags: [schedule]
      x-access: employee
      responses:
        '200':
          description: The caller's schedule.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MySchedule' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    MySchedule:
      type: object
      required: [timeZone, hireDate, defaultWorkPeriod, assignments, holidays, leave]
      properties:
        timeZone: { type: string, description: The firm's. }
        hireDate: { $ref: '#/components/schemas/Date' }
        defaultWorkPeriod:
          description: Applies on dates that no assignment covers.
          nullable: true
          allOf: [{ $ref: '#/components/schemas/ScheduleWorkPeriod' }]
        assignments:
          type: array
          description: Ordered by the work period's start time.
          items: { $ref: '#/components/schemas/ScheduleAssignment' }
        holidays:
          type: array
          description: The firm's and those of the assignments' locations, by date.
          items: { $ref: '#/components/schemas/ScheduleHoliday' }
        leave:
          type: array
          description: Pending and approved requests, by date.
          items: { $ref: '#/components/schemas/ScheduleLeave' }
    ScheduleWorkPeriod:
      type: object
      required: [id, name, weekdays, startTime, endTime, breakMinutes, dailyTargetHours]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        name: { type: string }
        weekdays: { type: array, items: { type: integer, format: int32 } }
        startTime: { $ref: '#/components/schemas/TimeOfDay' }
        endTime: { $ref: '#/components/schemas/TimeOfDay' }
        breakMinutes: { type: integer }
        dailyTargetHours: { $ref: '#/components/schemas/Hours' }
    ScheduleAssignment:
      type: object
      required:
        - id
        - startDate
        - endDate
        - lastShiftDate
        - role
        - projectId
        - projectCode
        - projectName
        - projectStatus
        - clientCompanyName
        - workLocationId
        - workLocationName
        - latitude
        - longitude
        - radiusM
        - timeZone
        - workPeriod
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        startDate: { $ref: '#/components/schemas/Date' }
        endDate: { $ref: '#/components/schemas/NullableDate' }
        lastShiftDate:
          type: string
          format: date
          nullable: true
          x-go-type: calendar.Date
          description: |
            The earliest of `endDate`, the project's end date and the date on which the project was
            closed or put on hold.
        role: { type: string }
        projectId: { $ref: '#/components/schemas/Uuid' }
        projectCode: { type: string }
        projectName: { type: string }
        projectStatus: { type: string, enum: [planned, active, on_hold, closed] }
        clientCompanyName: { type: string }
        workLocationId: { $ref: '#/components/schemas/NullableUuid' }
        workLocationName: { type: string, nullable: true }
        latitude: { type: number, format: double, nullable: true }
        longitude: { type: number, format: double, nullable: true }
        radiusM: { type: integer, nullable: true }
        timeZone: { type: string, description: "The project's: its location's, else the firm's." }
        workPeriod: { $ref: '#/components/schemas/ScheduleWorkPeriod' }
    ScheduleHoliday:
      type: object
      required: [date, name, workLocationId]
      properties:
        date: { $ref: '#/components/schemas/Date' }
        name: { type: string }
        workLocationId: { $ref: '#/components/schemas/NullableUuid' }
    ScheduleLeave:
      type: object
      required: [id, kind, status, startDate, endDate]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        kind: { $ref: '#/components/schemas/LeaveKind' }
        status: { $ref: '#/components/schemas/LeaveStatus' }
        startDate: { $ref: '#/components/schemas/Date' }
        endDate: { $ref: '#/components/schemas/Date' }
    LeaveKind: { type: string, enum: [vacation, sick, other] }
    LeaveStatus: { type: string, enum: [pending, approved, rejected, cancelled] }
