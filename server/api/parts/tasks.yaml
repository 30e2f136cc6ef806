paths:
  /tasks:
    get:
      operationId: listTasks
      summary: List the tasks that the caller may read
      description: |
        Managers read the firm's tasks; everyone else their own and those of their projects. Open
        tasks come first, by due date, then done tasks, the latest first. `search` covers the title,
        project and assignee. `from` and `to` bound the due date.
      tags: [tasks]
      x-access: [view_tasks]
      parameters:
        - $ref: '#/components/parameters/ProjectId'
        - { name: assigneeId, in: query, schema: { $ref: '#/components/schemas/Uuid' } }
        - { name: unassigned, in: query, schema: { type: boolean } }
        - { name: status, in: query, schema: { $ref: '#/components/schemas/TaskStatus' } }
        - { name: open, in: query, description: True for every status but `done`., schema: { type: boolean } }
        - { name: overdue, in: query, schema: { type: boolean } }
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TaskPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createTask
      summary: Create a task
      description: |
        The status `done` sets `percent` to 100. 422 `task_assignee_not_on_project` for anyone whom
        `listTaskAssignees` does not list.
      tags: [tasks]
      x-access: [manage_tasks]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [projectId, title]
              properties:
                projectId: { $ref: '#/components/schemas/Uuid' }
                assigneeId: { $ref: '#/components/schemas/NullableUuid' }
                title: { $ref: '#/components/schemas/Name' }
                description: { $ref: '#/components/schemas/TaskDescription' }
                dueDate: { $ref: '#/components/schemas/NullableDate' }
                estimateHours: { $ref: '#/components/schemas/TaskEstimateHours' }
                percent: { $ref: '#/components/schemas/TaskPercent' }
                status: { $ref: '#/components/schemas/TaskStatus' }
      responses:
        '201': { $ref: '#/components/responses/TaskResult' }
        default: { $ref: '#/components/responses/Problem' }
  /tasks/assignees:
    get:
      operationId: listTaskAssignees
      summary: List the people to whom a project's tasks can be assigned
      description: Active employees with a current or future assignment to the project, by name.
      tags: [tasks]
      x-access: [manage_tasks]
      parameters:
        - { name: projectId, in: query, required: true, schema: { $ref: '#/components/schemas/Uuid' } }
        - $ref: '#/components/parameters/Search'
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
                  items: { type: array, items: { $ref: '#/components/schemas/TaskAssignee' } }
                  nextCursor: { type: string, nullable: true }
        default: { $ref: '#/components/responses/Problem' }
  /tasks/progress:
    get:
      operationId: listTaskProgress
      summary: Count each project's tasks by status and assignee
      description: |
        Lists the projects that have tasks, by name with closed projects last, or the project
        `projectId`. `search` covers the project's name and code, and does not affect `totals`.
      tags: [tasks]
      x-access: [manage_tasks]
      parameters:
        - $ref: '#/components/parameters/ProjectId'
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TaskProgressPage' }
        default: { $ref: '#/components/responses/Problem' }
  /tasks/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getTask
      summary: Read a task
      tags: [tasks]
      x-access: [view_tasks]
      responses:
        '200': { $ref: '#/components/responses/TaskResult' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateTask
      summary: Change a task
      description: |
        A manager changes any field, the assignee `status` and `percent`; anything else is 403. The
        status `done` sets `percent` to 100. 409 `task_done` for a lower `percent` without `status`
        on a done task; 422 `task_assignee_not_on_project` when the assignee or project changes.
      tags: [tasks]
      x-access: [view_tasks]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                projectId: { $ref: '#/components/schemas/Uuid' }
                assigneeId: { $ref: '#/components/schemas/NullableUuid' }
                title: { $ref: '#/components/schemas/Name' }
                description: { $ref: '#/components/schemas/TaskDescription' }
                dueDate: { $ref: '#/components/schemas/NullableDate' }
                estimateHours: { $ref: '#/components/schemas/TaskEstimateHours' }
                percent: { $ref: '#/components/schemas/TaskPercent' }
                status: { $ref: '#/components/schemas/TaskStatus' }
      responses:
        '200': { $ref: '#/components/responses/TaskResult' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteTask
      summary: Delete a task with its comments
      tags: [tasks]
      x-access: [manage_tasks]
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Problem' }
  /task-comments:
    get:
      operationId: listTaskComments
      summary: List the comments on readable tasks, the latest first
      tags: [tasks]
      x-access: [view_tasks]
      parameters:
        - { name: authorId, in: query, schema: { $ref: '#/components/schemas/Uuid' } }
        - { name: taskId, in: query, schema: { $ref: '#/components/schemas/Uuid' } }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TaskCommentPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createTaskComment
      summary: Comment on a readable task
      description: |
        Send an `id` to make a retry harmless: a replay answers 200 and changes nothing. 409
        `task_comment_id_taken` when the id belongs to another author or task.
      tags: [tasks]
      x-access: [view_tasks]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [taskId, body]
              properties:
                id: { $ref: '#/components/schemas/Uuid' }
                taskId: { $ref: '#/components/schemas/Uuid' }
                body: { $ref: '#/components/schemas/TaskCommentBody' }
      responses:
        '200': { $ref: '#/components/responses/TaskCommentResult' }
        '201': { $ref: '#/components/responses/TaskCommentResult' }
        default: { $ref: '#/components/responses/Problem' }
  /task-comments/{id}:
    patch:
      operationId: updateTaskComment
      summary: Edit one's own comment
      tags: [tasks]
      x-access: [view_tasks]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [body]
              properties:
                body: { $ref: '#/components/schemas/TaskCommentBody' }
      responses:
        '200': { $ref: '#/components/responses/TaskCommentResult' }
        default: { $ref: '#/components/responses/Problem' }
components:
  responses:
    TaskResult:
      description: The task.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Task' }
    TaskCommentResult:
      description: The comment.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/TaskComment' }
  schemas:
    TaskStatus: { type: string, enum: [todo, in_progress, blocked, done] }
    TaskPercent: { type: integer, minimum: 0, maximum: 100 }
    TaskDescription: { type: string, maxLength: 5000 }
    TaskCommentBody: { type: string, minLength: 1, maxLength: 5000 }
    TaskEstimateHours:
      type: number
      nullable: true
      minimum: 0.25
      maximum: 100000
      multipleOf: 0.25
      x-go-type: hours.Amount
    Task:
      type: object
      required:
        - id
        - projectId
        - projectName
        - projectCode
        - timeZone
        - assigneeId
        - assigneeName
        - title
        - description
        - dueDate
        - estimateHours
        - percent
        - status
        - overdue
        - updatedAt
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        projectId: { $ref: '#/components/schemas/Uuid' }
        projectName: { type: string }
        projectCode: { type: string }
        timeZone: { type: string, description: The project's time zone. }
        assigneeId: { $ref: '#/components/schemas/NullableUuid' }
        assigneeName: { type: string, nullable: true }
        title: { type: string }
        description: { type: string }
        dueDate: { $ref: '#/components/schemas/NullableDate' }
        estimateHours: { $ref: '#/components/schemas/NullableHours' }
        percent: { type: integer }
        status: { $ref: '#/components/schemas/TaskStatus' }
        overdue: { type: boolean, description: 'Not done, and due before today in `timeZone`.' }
        updatedAt: { type: string, format: date-time }
    TaskPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Task' } }
        nextCursor: { type: string, nullable: true }
    TaskAssignee:
      type: object
      required: [id, fullName]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        fullName: { type: string }
    TaskComment:
      type: object
      required: [id, taskId, authorId, authorName, body, createdAt, editedAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        taskId: { $ref: '#/components/schemas/Uuid' }
        authorId: { $ref: '#/components/schemas/Uuid' }
        authorName: { type: string }
        body: { type: string }
        createdAt: { type: string, format: date-time }
        editedAt: { type: string, format: date-time, nullable: true }
    TaskCommentPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/TaskComment' } }
        nextCursor: { type: string, nullable: true }
    TaskStatusCounts:
      type: object
      required: [todo, in_progress, blocked, done]
      properties:
        todo: { type: integer }
        in_progress: { type: integer }
        blocked: { type: integer }
        done: { type: integer }
    TaskAssigneeProgress:
      type: object
      description: '`assigneeId` and `assigneeName` are null for the unassigned tasks, which come last.'
      required: [assigneeId, assigneeName, taskCount, overdueCount, averagePercent]
      properties:
        assigneeId: { $ref: '#/components/schemas/NullableUuid' }
        assigneeName: { type: string, nullable: true }
        taskCount: { type: integer }
        overdueCount: { type: integer }
        averagePercent:
          type: number
          format: double
          description: The mean `percent`, done tasks included, rounded to two decimals.
    TaskProjectProgress:
      type: object
      required: [projectId, projectName, projectCode, statusCounts, overdueCount, assignees]
      properties:
        projectId: { $ref: '#/components/schemas/Uuid' }
        projectName: { type: string }
        projectCode: { type: string }
        statusCounts: { $ref: '#/components/schemas/TaskStatusCounts' }
        overdueCount: { type: integer }
        assignees: { type: array, items: { $ref: '#/components/schemas/TaskAssigneeProgress' } }
    TaskTotals:
      type: object
      description: Tasks of the projects on all pages.
      required: [openCount, overdueCount, doneCount]
      properties:
        openCount: { type: integer }
        overdueCount: { type: integer }
        doneCount: { type: integer }
    TaskProgressPage:
      type: object
      required: [items, nextCursor, totals]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/TaskProjectProgress' } }
        nextCursor: { type: string, nullable: true }
        totals: { $ref: '#/components/schemas/TaskTotals' }
