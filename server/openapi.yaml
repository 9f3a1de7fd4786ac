openapi: 3.1.0
info:
  title: Pauta backup API
  version: 1.0.0
  description: docs/backup-protocol.md explains the protocol and the /backup/live
    WebSocket.
paths:
  /auth/refresh:
    post:
      operationId: refreshToken
      description: Issue a fresh token for this device session. Earlier tokens stay
        valid.
      tags:
      - auth
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Credentials'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The credentials are missing, invalid, expired or revoked.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: A service that the server depends on is unavailable.
  /auth/request-code:
    post:
      operationId: requestCode
      description: Email a 6-digit code. The response is the same for known and unknown
        addresses.
      parameters:
      - in: header
        name: Accept-Language
        schema:
          type: string
        description: 'The language of the email: `es`, or `en` by default.'
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeRequest'
        required: true
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Malformed input.
        '411':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request has a body but no Content-Length.
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: A size limit was exceeded.
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The Content-Type is not supported.
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: A rate limit was exceeded. Retry-After gives the delay in seconds.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: A service that the server depends on is unavailable.
  /auth/sign-out:
    post:
      operationId: signOut
      description: Revoke this device session and all its tokens.
      tags:
      - auth
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The credentials are missing, invalid, expired or revoked.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: A service that the server depends on is unavailable.
  /auth/verify:
    post:
      operationId: verifyCode
      description: Exchange a code for a token. The first sign-in creates the account.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeVerification'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Credentials'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Malformed input.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The credentials are missing, invalid, expired or revoked.
        '411':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request has a body but no Content-Length.
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: A size limit was exceeded.
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The Content-Type is not supported.
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: A rate limit was exceeded. Retry-After gives the delay in seconds.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: A service that the server depends on is unavailable.
  /health:
    get:
      operationId: getHealth
      description: Report readiness. Only PostgreSQL is checked, since backups work
        without Redis.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: A service that the server depends on is unavailable.
components:
  schemas:
    CodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          description: Matched regardless of case and surrounding spaces.
          maxLength: 254
      required:
      - email
    CodeVerification:
      type: object
      properties:
        email:
          type: string
          format: email
          description: Matched regardless of case and surrounding spaces.
          maxLength: 254
        code:
          type: string
          pattern: ^[0-9]{6}$
      required:
      - code
      - email
    Credentials:
      type: object
      properties:
        token:
          type: string
        userId:
          type: string
          format: uuid
      required:
      - token
      - userId
    Error:
      type: object
      properties:
        code:
          type: string
        detail:
          type: string
        field:
          type: string
          description: 'With code `invalid`: the dotted path of the field.'
        limit:
          type: integer
          description: 'With a size limit: its value.'
      required:
      - code
      - detail
    Health:
      type: object
      properties:
        status:
          enum:
          - ok
          type: string
      required:
      - status
  securitySchemes:
    bearerToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
