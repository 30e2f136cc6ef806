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
  /schedule-board:
    get:
      operationId: getScheduleBoard
      summary: List the employees of one week with their shifts, by name
      description: 422 `validation_failed` when `weekStart` is not a Monday.
      tags: [schedule]
      x-access: [read_firm_records]
      parameters:
        - name: weekStart
          in: query
          description: A Monday. The current week when absent.
          schema: { $ref: '#/components/schemas/Date' }
        - name: clientCompanyId
          in: query
          description: Employees who are assigned to this client during the week.
          schema: { $ref: '#/components/schemas/Uuid' }
        - $ref: '#/components/parameters/ProjectId'
        - name: workingNow
          in: query
          description: Whether the employee has a shift that has been open for at most 16 hours.
          schema: { type: boolean }
        - name: unassigned
          in: query
          description: Whether the employee has no assignment during the week.
          schema: { type: boolean }
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of the board.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ScheduleBoard' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    ScheduleBoard:
      type: object
      required: [weekStart, counts, items, nextCursor]
      properties:
        weekStart: { $ref: '#/components/schemas/Date' }
        counts: { $ref: '#/components/schemas/ScheduleBoardCounts' }
        items: { type: array, items: { $ref: '#/components/schemas/ScheduleBoardRow' } }
        nextCursor: { type: string, nullable: true }
    ScheduleBoardCounts:
      type: object
      description: Employees on all pages, before the filters `workingNow` and `unassigned`.
      required: [everyone, workingNow, unassigned]
      properties:
        everyone: { type: integer }
        workingNow: { type: integer }
        unassigned: { type: integer }
    ScheduleBoardRow:
      type: object
      required: [employeeId, fullName, workingNow, assignments, days]
      properties:
        employeeId: { $ref: '#/components/schemas/Uuid' }
        fullName: { type: string }
        workingNow: { type: boolean }
        assignments:
          type: array
          description: Those that cover a date of the week.
          items: { $ref: '#/components/schemas/ScheduleBoardAssignment' }
        days:
          type: array
          description: Monday to Sunday.
          items: { $ref: '#/components/schemas/ScheduleBoardDay' }
    ScheduleBoardAssignment:
      type: object
      required: [id, projectCode, projectName, startDate, lastShiftDate, startTime, endTime]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        projectCode: { type: string }
        projectName: { type: string }
        startDate: { $ref: '#/components/schemas/Date' }
        lastShiftDate: { $ref: '#/components/schemas/NullableDate' }
        startTime: { $ref: '#/components/schemas/TimeOfDay' }
        endTime: { $ref: '#/components/schemas/TimeOfDay' }
    ScheduleBoardDay:
      type: object
      required: [date, status, holidayName, shifts]
      properties:
        date: { $ref: '#/components/schemas/Date' }
        status:
          type: string
          enum: [working, not_employed, holiday, outside_work_period, leave]
        holidayName:
          type: string
          nullable: true
          description: Also set on a working day when only one of several locations has a holiday.
        shifts: { type: array, items: { $ref: '#/components/schemas/ScheduleBoardShift' } }
    ScheduleBoardShift:
      type: object
      required: [assignmentId, overlapping]
      properties:
        assignmentId: { $ref: '#/components/schemas/Uuid' }
        overlapping:
          type: boolean
          description: Whether it shares an instant with another shift, of any date or time zone.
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
