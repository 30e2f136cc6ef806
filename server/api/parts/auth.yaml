paths:
  /auth/login:
    post:
      operationId: signIn
      summary: Start a session
      description: 401 `invalid_credentials` or `account_inactive`; 429 `too_many_attempts`.
      tags: [auth]
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [email, password]
              properties:
                email: { $ref: '#/components/schemas/Email' }
                password: { $ref: '#/components/schemas/Password' }
      responses:
        '200': { $ref: '#/components/responses/Tokens' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/refresh:
    post:
      operationId: refreshSession
      summary: Exchange a refresh token for a new pair of tokens
      description: |
        A refresh token stays valid until its successor has been used; reuse after that ends the
        session. 401 `invalid_refresh_token`.
      tags: [auth]
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [refreshToken]
              properties:
                refreshToken: { type: string, maxLength: 2000 }
      responses:
        '200': { $ref: '#/components/responses/Tokens' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/accept-invite:
    post:
      operationId: acceptInvite
      summary: Set the first password with an invite code and start a session
      description: 422 `invalid_code`; 429 `too_many_attempts`.
      tags: [auth]
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeRedemption' }
      responses:
        '200': { $ref: '#/components/responses/Tokens' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      summary: Mail a reset code
      description: Answers the same for a known and an unknown address.
      tags: [auth]
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [email]
              properties:
                email: { $ref: '#/components/schemas/Email' }
      responses:
        '204': { description: Accepted. }
        default: { $ref: '#/components/responses/Problem' }
  /auth/password-reset/confirm:
    post:
      operationId: confirmPasswordReset
      summary: Set a new password with a reset code and end all sessions
      description: 422 `invalid_code`; 429 `too_many_attempts`.
      tags: [auth]
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeRedemption' }
      responses:
        '204': { description: The password is set. }
        default: { $ref: '#/components/responses/Problem' }
  /auth/password-change:
    post:
      operationId: changePassword
      summary: Change the password and end the account's other sessions
      description: 422 `wrong_password`; 429 `too_many_attempts`.
      tags: [auth]
      x-access: account
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [currentPassword, newPassword]
              properties:
                currentPassword: { $ref: '#/components/schemas/Password' }
                newPassword: { $ref: '#/components/schemas/Password' }
      responses:
        '204': { description: The password is changed. }
        default: { $ref: '#/components/responses/Problem' }
  /auth/logout:
    post:
      operationId: signOut
      summary: End the current session
      tags: [auth]
      x-access: account
      responses:
        '204': { description: The session is ended. }
        default: { $ref: '#/components/responses/Problem' }
  /me:
    get:
      operationId: getMe
      summary: Read the caller's profile, firm and permissions
      description: 404 `firm_setup_required` or `profile_not_found`.
      tags: [auth]
      x-access: account
      responses:
        '200': { $ref: '#/components/responses/Me' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateMe
      summary: Set the language of the caller's mail and notifications
      tags: [auth]
      x-access: employee
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [language]
              properties:
                language: { $ref: '#/components/schemas/Language' }
      responses:
        '200': { $ref: '#/components/responses/Me' }
        default: { $ref: '#/components/responses/Problem' }
  /firms:
    post:
      operationId: createFirm
      summary: Create the invited owner's firm and make them HR administrator and manager
      description: 403 for an account that was not invited as an owner, or already has a firm.
      tags: [auth]
      x-access: account
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [name, timeZone, currency, fullName]
              properties:
                name: { $ref: '#/components/schemas/Name' }
                timeZone: { $ref: '#/components/schemas/TimeZone' }
                currency: { $ref: '#/components/schemas/Currency' }
                fullName: { $ref: '#/components/schemas/Name' }
      responses:
        '201':
          description: The firm.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Firm' }
        default: { $ref: '#/components/responses/Problem' }
components:
  responses:
    Tokens:
      description: An access token for 15 minutes and a refresh token for 90 days.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Tokens' }
    Me:
      description: The caller.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Me' }
  schemas:
    Password:
      type: string
      format: password
      description: At least 8 characters and at most 72 bytes.
      minLength: 8
      maxLength: 72
    CodeRedemption:
      type: object
      additionalProperties: false
      required: [email, code, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        code:
          type: string
          description: In any letter case, with or without spaces and hyphens.
          minLength: 1
          maxLength: 64
        password: { $ref: '#/components/schemas/Password' }
    Tokens:
      type: object
      required: [accessToken, refreshToken]
      properties:
        accessToken: { type: string }
        refreshToken: { type: string }
    Me:
      type: object
      required:
        - id
        - firmId
        - authUid
        - fullName
        - employeeNo
        - email
        - phone
        - hireDate
        - roles
        - defaultWorkPeriodId
        - approverId
        - approverName
        - active
        - anonymized
        - language
        - firm
        - permissions
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        firmId: { $ref: '#/components/schemas/Uuid' }
        authUid: { $ref: '#/components/schemas/Uuid' }
        fullName: { type: string }
        employeeNo: { type: string }
        email: { type: string }
        phone: { type: string, nullable: true }
        hireDate: { $ref: '#/components/schemas/Date' }
        roles: { type: array, items: { $ref: '#/components/schemas/Role' } }
        defaultWorkPeriodId: { $ref: '#/components/schemas/NullableUuid' }
        approverId: { $ref: '#/components/schemas/NullableUuid' }
        approverName: { type: string, nullable: true }
        active: { type: boolean }
        anonymized: { type: boolean }
        language: { $ref: '#/components/schemas/Language' }
        firm: { $ref: '#/components/schemas/Firm' }
        permissions: { type: array, items: { $ref: '#/components/schemas/Permission' } }
