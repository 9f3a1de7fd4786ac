openapi: 3.1.0
info:
  title: Pauta backup API
  version: 1.0.0
  description: docs/backup-protocol.md explains the protocol and the /backup/live
    WebSocket.
paths:
  /account:
    delete:
      operationId: deleteAccount
      description: Erase the account, with its sessions, records and files.
      tags:
      - account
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
  /backup/blocks/{id}:
    put:
      operationId: putBlock
      description: Write one block, after its files.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - backup
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BlockWrite'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StoredBlock'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BlockConflict'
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
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The account has no such resource.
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
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: A service that the server depends on is unavailable.
  /backup/changes:
    get:
      operationId: pullChanges
      description: Return a page of the records written after the cursor, in revision
        order.
      parameters:
      - in: query
        name: since
        schema:
          type: string
        description: A cursor. Empty for the first page.
      tags:
      - backup
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChangePage'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The credentials are missing, invalid, expired or revoked.
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request conflicts with the stored state.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: A service that the server depends on is unavailable.
    post:
      operationId: pushChanges
      description: Write up to 500 records of any type. Each is accepted or refused
        on its own.
      tags:
      - backup
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Batch'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BatchResult'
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
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request conflicts with the stored state.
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
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: A service that the server depends on is unavailable.
  /backup/media/{id}:
    get:
      operationId: downloadMedia
      description: Stream a complete file, or one range of it.
      parameters:
      - in: header
        name: Range
        schema:
          type: string
        description: '`bytes=first-last`'
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - backup
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
            image/png:
              schema:
                type: string
                format: binary
            video/mp4:
              schema:
                type: string
                format: binary
            video/quicktime:
              schema:
                type: string
                format: binary
            video/webm:
              schema:
                type: string
                format: binary
            audio/mp4:
              schema:
                type: string
                format: binary
            audio/webm:
              schema:
                type: string
                format: binary
          description: ''
        '206':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
            image/png:
              schema:
                type: string
                format: binary
            video/mp4:
              schema:
                type: string
                format: binary
            video/quicktime:
              schema:
                type: string
                format: binary
            video/webm:
              schema:
                type: string
                format: binary
            audio/mp4:
              schema:
                type: string
                format: binary
            audio/webm:
              schema:
                type: string
                format: binary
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
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The account has no such resource.
        '416':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The range starts past the end of the file.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: A service that the server depends on is unavailable.
    put:
      operationId: uploadMedia
      description: Upload a whole file, or one chunk of it.
      parameters:
      - in: header
        name: Content-Digest
        schema:
          type: string
        description: '`sha-256=:base64:`'
      - in: header
        name: Content-Range
        schema:
          type: string
        description: '`bytes first-last/size`'
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - backup
      requestBody:
        content:
          image/jpeg:
            schema:
              type: string
              format: binary
          image/png:
            schema:
              type: string
              format: binary
          video/mp4:
            schema:
              type: string
              format: binary
          video/quicktime:
            schema:
              type: string
              format: binary
          video/webm:
            schema:
              type: string
              format: binary
          audio/mp4:
            schema:
              type: string
              format: binary
          audio/webm:
            schema:
              type: string
              format: binary
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StoredFile'
          description: The file is complete and verified.
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UploadProgress'
          description: The chunk is stored.
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UploadConflict'
          description: The chunk does not continue the file.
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
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The account has no such resource.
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
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: A service that the server depends on is unavailable.
    head:
      operationId: getUploadStatus
      description: Report the bytes received so far. A 404 means that the upload starts
        at byte 0.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - backup
      security:
      - bearerToken: []
      responses:
        '200':
          headers:
            Upload-Offset:
              schema:
                type: integer
              description: The number of bytes stored.
              required: true
            Upload-Length:
              schema:
                type: integer
              description: The size of the file.
              required: true
          description: No response body
        '400':
          description: No response body
        '401':
          description: No response body
        '404':
          description: No response body
        '503':
          description: No response body
  /backup/media/{id}/thumbnail:
    get:
      operationId: downloadThumbnail
      description: Return a JPEG of an image, at most 960 px on its longest side.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - backup
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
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
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The account has no such resource.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: A service that the server depends on is unavailable.
  /backup/usage:
    get:
      operationId: getUsage
      description: Report the space used and this server's limits.
      tags:
      - backup
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Usage'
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
    AcceptedResult:
      type: object
      properties:
        status:
          enum:
          - accepted
          type: string
        id:
          type: string
        revision:
          type: integer
      required:
      - id
      - revision
      - status
    AgendaItemData:
      type: object
      properties:
        folderId:
          type: string
          format: uuid
        classId:
          type:
          - string
          - 'null'
          format: uuid
        title:
          type: string
          maxLength: 10000
        dueAt:
          type: integer
          maximum: 9007199254740991
          minimum: -9007199254740991
          format: int64
        reminderOffsetMin:
          enum:
          - 0
          - 15
          - 60
          - 1440
          - null
          type:
          - integer
          - 'null'
        status:
          enum:
          - pending
          - done
          type: string
        completedAt:
          type:
          - integer
          - 'null'
          maximum: 9007199254740991
          minimum: -9007199254740991
          format: int64
      required:
      - classId
      - completedAt
      - dueAt
      - folderId
      - reminderOffsetMin
      - status
      - title
    AgendaItemRecord:
      type: object
      properties:
        id:
          type: string
          format: uuid
        schemaVersion:
          type: integer
          minimum: 1
        writeId:
          type: string
          format: uuid
        createdAt:
          type: integer
          maximum: 9007199254740991
          minimum: -9007199254740991
          format: int64
        updatedAt:
          type: integer
          maximum: 9007199254740991
          minimum: -9007199254740991
          format: int64
        deletedAt:
          type:
          - integer
          - 'null'
          maximum: 9007199254740991
          minimum: -9007199254740991
          format: int64
        purgedAt:
          type:
          - integer
          - 'null'
          maximum: 9007199254740991
          minimum: -9007199254740991
          format: int64
          description: '`data` is null exactly when it is set.'
        revision:
          type: integer
          maximum: 9007199254740991
          minimum: 1
          format: int64
        ancestorWriteIds:
          type: array
          items:
            type: string
            format: uuid
          description: The writeIds of up to 16 previous versions, oldest first.
        type:
          enum:
          - agendaItem
          type: string
        data:
          oneOf:
          - $ref: '#/components/schemas/AgendaItemData'
          - type: 'null'
      required:
      - ancestorWriteIds
      - createdAt
      - data
      - deletedAt
      - id
      - purgedAt
      - revision
      - schemaVersion
      - type
      - updatedAt
      - writeId
    AgendaItemWrite:
      type: object
      properties:
        id:
          type: string
          format: uuid
        schemaVersion:
          type: integer
          maximum: 1
          minimum: 1
        writeId:
          type: string
          format: uuid
        createdAt:
          type: integer
          maximum: 9007199254740991
          minimum: -9007199254740991
          format: int64
        updatedAt:
          type: integer
          maximum: 9007199254740991
          minimum: -9007199254740991
          format: int64
        deletedAt:
          type:
          - integer
          - 'null'
          maximum: 9007199254740991
          minimum: -9007199254740991
          format: int64
        purgedAt:
          type:
          - integer
          - 'null'
          maximum: 9007199254740991
          minimum: -9007199254740991
          format: int64
          description: '`data` is null exactly when it is set.'
        baseRevision:
          type:
          - integer
          - 'null'
          maximum: 9007199254740991
          minimum: 0
          format: int64
          description: The revision last seen, or null for none.
        type:
          enum:
          - agendaItem
          type: string
        data:
          oneOf:
          - $ref: '#/components/schemas/AgendaItemData'
          - type: 'null'
      required:
      - baseRevision
      - createdAt
      - data
      - deletedAt
      - id
      - purgedAt
      - schemaVersion
      - type
      - updatedAt
      - writeId
    AudioContent:
      type: object
      properties:
        kind:
          enum:
          - audio
          type: string
        fileId:
          type: string
          format: uuid
        durationSec:
          type: number
          format: double
          minimum: 0
        levels:
          type: array
          items:
            type: number
            format: double
            maximum: 100
            minimum: 0
          maxItems: 50000
        bookmarksMs:
          type: array
          items:
            type: number
            format: double
            minimum: 0
          maxItems: 50000
        caption:
          type:
          - string
          - 'null'
          maxLength: 10000
      required:
      - bookmarksMs
      - caption
      - durationSec
      - fileId
      - kind
      - levels
    BackupRecord:
      oneOf:
      - $ref: '#/components/schemas/FolderRecord'
      - $ref: '#/components/schemas/ClassEntryRecord'
      - $ref: '#/components/schemas/BlockRecord'
      - $ref: '#/components/schemas/AgendaItemRecord'
      discriminator:
        propertyName: type
        mapping:
          folder: '#/components/schemas/FolderRecord'
          classEntry: '#/components/schemas/ClassEntryRecord'
          block: '#/components/schemas/BlockRecord'
          agendaItem: '#/components/schemas/AgendaItemRecord'
    Batch:
      type: object
      properties:
        records:
          type: array
          items:
            $ref: '#/components/schemas/RecordWrite'
          maxItems: 500
        cursor:
          type: string
          description: The device's cursor. Empty by default.
      required:
      - records
    BatchResult:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/WriteResult'
          description: One for each record, in the order of the request.
        cursor:
          type:
          - string
          - 'null'
          description: The cursor after this batch, or null if the device has changes
            to pull.
      required:
      - cursor
      - results
    BlockConflict:
      oneOf:
      - $ref: '#/components/schemas/StaleRevisionError'
      - $ref: '#/components/schemas/MediaMissingError'
      discriminator:
        propertyName: code
        mapping:
          stale_revision: '#/components/schemas/StaleRevisionError'
          media_missing: '#/components/schemas/MediaMissingError'
    BlockContent:
      oneOf:
      - $ref: '#/components/schemas/TextContent'
      - $ref: '#/components/schemas/PhotoContent'
      - $ref: '#/components/schemas/VideoContent'
      - $ref: '#/components/schemas/AudioContent'
      - $ref: '#/components/schemas/DrawingContent'
      - $ref: '#/components/schemas/GridContent'
      discriminator:
        propertyName: kind
        mapping:
          text: '#/components/schemas/TextContent'
          photo: '#/components/schemas/PhotoContent'
          video: '#/components/schemas/VideoContent'
          audio: '#/components/schemas/AudioContent'
          drawing: '#/components/schemas/DrawingContent'
          grid: '#/components/schemas/GridContent'
    BlockData:
      type: object
      properties:
        classId:
          type: string
          format: uuid
        section:
          enum:
          - general
          - summaries
          - homework
          - teacher
          type: string
        position:
          type: number
          format: double
        authorRole:
          enum:
          - student
          - teacher
          type: string
        teacherLabel:
          type:
          - string
          - 'null'
          maxLength: 10000
        contentVersion:
          type: string
          format: uuid
        conflictOfId:
          type:
          - string
          - 'null'
          format: uuid
        content:
          $ref: '#/components/schemas/BlockContent'
        files:
          type: array
          items:
            $ref: '#/components/schemas/BlockFile'
          description: Exactly the files that `content` references.
          maxItems: 4
      required:
      - authorRole
      - classId
      - conflictOfId
      - content
      - contentVersion
      - files
      - position
      - section
      - teacherLabel
    BlockFile:
      type: object
      properties:
        id:
          type: string
          format: uuid
        mime:
          enum:
          - image/jpeg
          - image/png
          - video/mp4
          - video/quicktime
          - video/webm
          - audio/mp4
          - audio/webm
          type: string
        sizeBytes:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
      required:
      - id
      - mime
      - sizeBytes
    BlockRecord:
      type: object
      properties:
        id:
          type: string
          format: uuid
        schemaVersion:
          type: integer
          minimum: 1
        writeId:
          type: string
          format: uuid
        createdAt:
          type: integer
          maximum: 9007199254740991
          minimum: -9007199254740991
          format: int64
        updatedAt:
          type: integer
          maximum: 9007199254740991
          minimum: -9007199254740991
          format: int64
        deletedAt:
          type:
          - integer
          - 'null'
          maximum: 9007199254740991
          minimum: -9007199254740991
          format: int64
        purgedAt:
          type:
          - integer
          - 'null'
          maximum: 9007199254740991
          minimum: -9007199254740991
          format: int64
          description: '`data` is null exactly when it is set.'
        revision:
          type: integer
          maximum: 9007199254740991
          minimum: 1
          format: int64
        ancestorWriteIds:
          type: array
          items:
            type: string
            format: uuid
          description: The writeIds of up to 16 previous versions, oldest first.
        type:
          enum:
          - block
          type: string
        data:
          oneOf:
          - $ref: '#/components/schemas/BlockData'
          - type: 'null'
      required:
      - ancestorWriteIds
      - createdAt
      - data
      - deletedAt
      - id
      - purgedAt
      - revision
      - schemaVersion
      - type
      - updatedAt
      - writeId
    BlockWrite:
      type: object
      properties:
        id:
          type: string
          format: uuid
        schemaVersion:
          type: integer
          maximum: 1
          minimum: 1
        writeId:
          type: string
          format: uuid
        createdAt:
          type: integer
          maximum: 9007199254740991
          minimum: -9007199254740991
          format: int64
        updatedAt:
          type: integer
          maximum: 9007199254740991
          minimum: -9007199254740991
          format: int64
        deletedAt:
          type:
          - integer
          - 'null'
          maximum: 9007199254740991
          minimum: -9007199254740991
          format: int64
        purgedAt:
          type:
          - integer
          - 'null'
          maximum: 9007199254740991
          minimum: -9007199254740991
          format: int64
          description: '`data` is null exactly when it is set.'
        baseRevision:
          type:
          - integer
          - 'null'
          maximum: 9007199254740991
          minimum: 0
          format: int64
          description: The revision last seen, or null for none.
        type:
          enum:
          - block
          type: string
        data:
          oneOf:
          - $ref: '#/components/schemas/BlockData'
          - type: 'null'
      required:
      - baseRevision
      - createdAt
      - data
      - deletedAt
      - id
      - purgedAt
      - schemaVersion
      - type
      - updatedAt
      - writeId
    ChangePage:
      type: object
      properties:
        records:
          type: array
          items:
            $ref: '#/components/schemas/BackupRecord'
        cursor:
          type: string
        hasMore:
          type: boolean
      required:
      - cursor
      - hasMore
      - records
    ClassEntryData:
      type: object
      properties:
        folderId:
          type: string
          format: uuid
        number:
          type: integer
          maximum: 9007199254740991
          minimum: 1
          format: int64
        date:
          type: string
          format: date
        title:
          type:
          - string
          - 'null'
          maxLength: 10000
      required:
      - date
      - folderId
      - number
      - title
    ClassEntryRecord:
      type: object
      properties:
        id:
          type: string
          format: uuid
        schemaVersion:
          type: integer
          minimum: 1
        writeId:
          type: string
          format: uuid
        createdAt:
          type: integer
          maximum: 9007199254740991
          minimum: -9007199254740991
          format: int64
        updatedAt:
          type: integer
          maximum: 9007199254740991
          minimum: -9007199254740991
          format: int64
        deletedAt:
          type:
          - integer
          - 'null'
          maximum: 9007199254740991
          minimum: -9007199254740991
          format: int64
        purgedAt:
          type:
          - integer
          - 'null'
          maximum: 9007199254740991
          minimum: -9007199254740991
          format: int64
          description: '`data` is null exactly when it is set.'
        revision:
          type: integer
          maximum: 9007199254740991
          minimum: 1
          format: int64
        ancestorWriteIds:
          type: array
          items:
            type: string
            format: uuid
          description: The writeIds of up to 16 previous versions, oldest first.
        type:
          enum:
          - classEntry
          type: string
        data:
          oneOf:
          - $ref: '#/components/schemas/ClassEntryData'
          - type: 'null'
      required:
      - ancestorWriteIds
      - createdAt
      - data
      - deletedAt
      - id
      - purgedAt
      - revision
      - schemaVersion
      - type
      - updatedAt
      - writeId
    ClassEntryWrite:
      type: object
      properties:
        id:
          type: string
          format: uuid
        schemaVersion:
          type: integer
          maximum: 1
          minimum: 1
        writeId:
          type: string
          format: uuid
        createdAt:
          type: integer
          maximum: 9007199254740991
          minimum: -9007199254740991
          format: int64
        updatedAt:
          type: integer
          maximum: 9007199254740991
          minimum: -9007199254740991
          format: int64
        deletedAt:
          type:
          - integer
          - 'null'
          maximum: 9007199254740991
          minimum: -9007199254740991
          format: int64
        purgedAt:
          type:
          - integer
          - 'null'
          maximum: 9007199254740991
          minimum: -9007199254740991
          format: int64
          description: '`data` is null exactly when it is set.'
        baseRevision:
          type:
          - integer
          - 'null'
          maximum: 9007199254740991
          minimum: 0
          format: int64
          description: The revision last seen, or null for none.
        type:
          enum:
          - classEntry
          type: string
        data:
          oneOf:
          - $ref: '#/components/schemas/ClassEntryData'
          - type: 'null'
      required:
      - baseRevision
      - createdAt
      - data
      - deletedAt
      - id
      - purgedAt
      - schemaVersion
      - type
      - updatedAt
      - writeId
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
    DrawingContent:
      type: object
      properties:
        kind:
          enum:
          - drawing
          type: string
        strokesJson:
          type: string
          description: Opaque to the server.
        plain:
          type: string
        background:
          enum:
          - blank
          - grid
          - photo
          type: string
        backgroundFileId:
          type:
          - string
          - 'null'
          format: uuid
        renderFileId:
          type:
          - string
          - 'null'
          format: uuid
        width:
          type: number
          format: double
          minimum: 0
        height:
          type: number
          format: double
          minimum: 0
        caption:
          type:
          - string
          - 'null'
          maxLength: 10000
      required:
      - background
      - backgroundFileId
      - caption
      - height
      - kind
      - plain
      - renderFileId
      - strokesJson
      - width
    Error:
      type: object
      properties:
        detail:
          type: string
        field:
          type: string
          description: 'With code `invalid`: the dotted path of the field.'
        limit:
          type: integer
          description: 'With a size limit: its value.'
        code:
          type: string
      required:
      - code
      - detail
    FolderData:
      type: object
      properties:
        name:
          type: string
          maxLength: 10000
        color:
          enum:
          - blue
          - teal
          - green
          - amber
          - red
          - pink
          - purple
          - slate
          type: string
        speechLanguage:
          enum:
          - en
          - es
          - null
          type:
          - string
          - 'null'
        teacherLabel:
          type:
          - string
          - 'null'
          maxLength: 10000
      required:
      - color
      - name
      - speechLanguage
      - teacherLabel
    FolderRecord:
      type: object
      properties:
        id:
          type: string
          format: uuid
        schemaVersion:
          type: integer
          minimum: 1
        writeId:
          type: string
          format: uuid
        createdAt:
          type: integer
          maximum: 9007199254740991
          minimum: -9007199254740991
          format: int64
        updatedAt:
          type: integer
          maximum: 9007199254740991
          minimum: -9007199254740991
          format: int64
        deletedAt:
          type:
          - integer
          - 'null'
          maximum: 9007199254740991
          minimum: -9007199254740991
          format: int64
        purgedAt:
          type:
          - integer
          - 'null'
          maximum: 9007199254740991
          minimum: -9007199254740991
          format: int64
          description: '`data` is null exactly when it is set.'
        revision:
          type: integer
          maximum: 9007199254740991
          minimum: 1
          format: int64
        ancestorWriteIds:
          type: array
          items:
            type: string
            format: uuid
          description: The writeIds of up to 16 previous versions, oldest first.
        type:
          enum:
          - folder
          type: string
        data:
          oneOf:
          - $ref: '#/components/schemas/FolderData'
          - type: 'null'
      required:
      - ancestorWriteIds
      - createdAt
      - data
      - deletedAt
      - id
      - purgedAt
      - revision
      - schemaVersion
      - type
      - updatedAt
      - writeId
    FolderWrite:
      type: object
      properties:
        id:
          type: string
          format: uuid
        schemaVersion:
          type: integer
          maximum: 1
          minimum: 1
        writeId:
          type: string
          format: uuid
        createdAt:
          type: integer
          maximum: 9007199254740991
          minimum: -9007199254740991
          format: int64
        updatedAt:
          type: integer
          maximum: 9007199254740991
          minimum: -9007199254740991
          format: int64
        deletedAt:
          type:
          - integer
          - 'null'
          maximum: 9007199254740991
          minimum: -9007199254740991
          format: int64
        purgedAt:
          type:
          - integer
          - 'null'
          maximum: 9007199254740991
          minimum: -9007199254740991
          format: int64
          description: '`data` is null exactly when it is set.'
        baseRevision:
          type:
          - integer
          - 'null'
          maximum: 9007199254740991
          minimum: 0
          format: int64
          description: The revision last seen, or null for none.
        type:
          enum:
          - folder
          type: string
        data:
          oneOf:
          - $ref: '#/components/schemas/FolderData'
          - type: 'null'
      required:
      - baseRevision
      - createdAt
      - data
      - deletedAt
      - id
      - purgedAt
      - schemaVersion
      - type
      - updatedAt
      - writeId
    GridContent:
      type: object
      properties:
        kind:
          enum:
          - grid
          type: string
        rows:
          type: integer
          maximum: 30
          minimum: 1
        cols:
          type: integer
          maximum: 30
          minimum: 1
        cellSize:
          enum:
          - s
          - m
          - l
          type: string
        cells:
          type: array
          items:
            type: array
            items:
              type: string
              maxLength: 10000
            maxItems: 30
          maxItems: 30
        marks:
          type: array
          items:
            $ref: '#/components/schemas/GridMark'
          maxItems: 900
        caption:
          type:
          - string
          - 'null'
          maxLength: 10000
      required:
      - caption
      - cellSize
      - cells
      - cols
      - kind
      - marks
      - rows
    GridMark:
      type: object
      properties:
        row:
          type: integer
          maximum: 29
          minimum: 0
        col:
          type: integer
          maximum: 29
          minimum: 0
        carry:
          type: string
          maxLength: 10000
        isCrossedOut:
          type: boolean
        hasBottomLine:
          type: boolean
        hasLeftLine:
          type: boolean
      required:
      - carry
      - col
      - hasBottomLine
      - hasLeftLine
      - isCrossedOut
      - row
    Health:
      type: object
      properties:
        status:
          enum:
          - ok
          type: string
      required:
      - status
    MediaMissingError:
      type: object
      properties:
        code:
          enum:
          - media_missing
          type: string
        detail:
          type: string
        missingFileIds:
          type: array
          items:
            type: string
            format: uuid
      required:
      - code
      - detail
      - missingFileIds
    MediaMissingResult:
      type: object
      properties:
        status:
          enum:
          - media_missing
          type: string
        id:
          type: string
        missingFileIds:
          type: array
          items:
            type: string
            format: uuid
      required:
      - id
      - missingFileIds
      - status
    PhotoContent:
      type: object
      properties:
        kind:
          enum:
          - photo
          type: string
        fileId:
          type: string
          format: uuid
        width:
          type: number
          format: double
          minimum: 0
        height:
          type: number
          format: double
          minimum: 0
        caption:
          type:
          - string
          - 'null'
          maxLength: 10000
      required:
      - caption
      - fileId
      - height
      - kind
      - width
    RecordWrite:
      oneOf:
      - $ref: '#/components/schemas/FolderWrite'
      - $ref: '#/components/schemas/ClassEntryWrite'
      - $ref: '#/components/schemas/BlockWrite'
      - $ref: '#/components/schemas/AgendaItemWrite'
      discriminator:
        propertyName: type
        mapping:
          folder: '#/components/schemas/FolderWrite'
          classEntry: '#/components/schemas/ClassEntryWrite'
          block: '#/components/schemas/BlockWrite'
          agendaItem: '#/components/schemas/AgendaItemWrite'
    RejectedResult:
      type: object
      properties:
        detail:
          type: string
        field:
          type: string
          description: 'With code `invalid`: the dotted path of the field.'
        limit:
          type: integer
          description: 'With a size limit: its value.'
        status:
          enum:
          - rejected
          type: string
        id:
          type:
          - string
          - 'null'
          description: Null if the record has no string id.
        code:
          enum:
          - invalid
          - unsupported_schema_version
          - record_too_large
          - quota_exceeded
          - response_too_large
          type: string
      required:
      - code
      - detail
      - id
      - status
    StaleResult:
      type: object
      properties:
        status:
          enum:
          - stale_revision
          type: string
        id:
          type: string
        current:
          $ref: '#/components/schemas/BackupRecord'
      required:
      - current
      - id
      - status
    StaleRevisionError:
      type: object
      properties:
        code:
          enum:
          - stale_revision
          type: string
        detail:
          type: string
        current:
          $ref: '#/components/schemas/BackupRecord'
      required:
      - code
      - current
      - detail
    StoredBlock:
      type: object
      properties:
        remoteId:
          type: string
          format: uuid
        revision:
          type: integer
      required:
      - remoteId
      - revision
    StoredFile:
      type: object
      properties:
        remoteId:
          type: string
          format: uuid
      required:
      - remoteId
    TextContent:
      type: object
      properties:
        kind:
          enum:
          - text
          type: string
        html:
          type: string
        plain:
          type: string
      required:
      - html
      - kind
      - plain
    UploadConflict:
      type: object
      properties:
        receivedBytes:
          type: integer
        code:
          enum:
          - offset_mismatch
          - media_conflict
          type: string
        detail:
          type: string
      required:
      - code
      - detail
      - receivedBytes
    UploadProgress:
      type: object
      properties:
        receivedBytes:
          type: integer
      required:
      - receivedBytes
    Usage:
      type: object
      properties:
        usedBytes:
          type: integer
        limitBytes:
          type: integer
        maxFileBytes:
          type: integer
        maxRecordBytes:
          type: integer
        maxBatchBytes:
          type: integer
      required:
      - limitBytes
      - maxBatchBytes
      - maxFileBytes
      - maxRecordBytes
      - usedBytes
    VideoContent:
      type: object
      properties:
        kind:
          enum:
          - video
          type: string
        fileId:
          type: string
          format: uuid
        posterFileId:
          type:
          - string
          - 'null'
          format: uuid
        durationSec:
          type: number
          format: double
          minimum: 0
        width:
          type:
          - number
          - 'null'
          format: double
          minimum: 0
        height:
          type:
          - number
          - 'null'
          format: double
          minimum: 0
        caption:
          type:
          - string
          - 'null'
          maxLength: 10000
      required:
      - caption
      - durationSec
      - fileId
      - height
      - kind
      - posterFileId
      - width
    WriteResult:
      oneOf:
      - $ref: '#/components/schemas/AcceptedResult'
      - $ref: '#/components/schemas/StaleResult'
      - $ref: '#/components/schemas/MediaMissingResult'
      - $ref: '#/components/schemas/RejectedResult'
      discriminator:
        propertyName: status
        mapping:
          accepted: '#/components/schemas/AcceptedResult'
          stale_revision: '#/components/schemas/StaleResult'
          media_missing: '#/components/schemas/MediaMissingResult'
          rejected: '#/components/schemas/RejectedResult'
  securitySchemes:
    bearerToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
