openapi: 3.0.3
info:
  title: Tallyline backup API
  version: 1.0.0
  description: |
    Accounts, backup, sync and saved workbooks for the Tallyline app.

    - An optional field is omitted, never `null`. Unknown fields are rejected.
    - A record is returned as it was sent: an absent field stays absent, and `false`, `0`, `""` and `[]`
      are kept. Only timestamps are normalized, and an unpaired UTF-16 surrogate becomes U+FFFD.
    - Text lengths count Unicode code points.
    - Request bodies must not be compressed. Responses are compressed as `Accept-Encoding` allows.
    - A rejected request changes nothing. Every error body is an `Error`.
security:
  - bearerToken: []

paths:
  /auth/register:
    post:
      operationId: register
      summary: Create an account and sign in
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/RegisterRequest" }
      responses:
        "201":
          description: The account was created.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Session" }
        "400": { $ref: "#/components/responses/BadRequest" }
        "409": { $ref: "#/components/responses/EmailTaken" }
        "413": { $ref: "#/components/responses/BodyTooLarge" }
        "415": { $ref: "#/components/responses/UnsupportedMediaType" }
        "429": { $ref: "#/components/responses/RateLimited" }
        "500": { $ref: "#/components/responses/InternalError" }

  /auth/login:
    post:
      operationId: login
      summary: Sign in
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/LoginRequest" }
      responses:
        "200":
          description: The credentials are valid.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Session" }
        "400": { $ref: "#/components/responses/BadRequest" }
        "401": { $ref: "#/components/responses/InvalidCredentials" }
        "413": { $ref: "#/components/responses/BodyTooLarge" }
        "415": { $ref: "#/components/responses/UnsupportedMediaType" }
        "429": { $ref: "#/components/responses/RateLimited" }
        "500": { $ref: "#/components/responses/InternalError" }

  /auth/logout:
    post:
      operationId: logout
      summary: Revoke the token of this request
      responses:
        "204":
          description: The token was revoked.
        "401": { $ref: "#/components/responses/Unauthorized" }
        "500": { $ref: "#/components/responses/InternalError" }

  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      summary: Mail a reset code
      description: |
        A new code replaces the previous one. An account is sent at most one code a minute; a request
        within that minute leaves the previous code valid.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/PasswordResetRequest" }
      responses:
        "202":
          description: Returned whether or not the account exists.
        "400": { $ref: "#/components/responses/BadRequest" }
        "413": { $ref: "#/components/responses/BodyTooLarge" }
        "415": { $ref: "#/components/responses/UnsupportedMediaType" }
        "429": { $ref: "#/components/responses/RateLimited" }
        "500": { $ref: "#/components/responses/InternalError" }

  /auth/password-reset/confirm:
    post:
      operationId: confirmPasswordReset
      summary: Set a new password with a reset code
      description: A code is valid for one use, 15 minutes and 5 attempts.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/PasswordResetConfirmation" }
      responses:
        "204":
          description: The password was changed and every token of the account was revoked.
        "400": { $ref: "#/components/responses/BadRequest" }
        "413": { $ref: "#/components/responses/BodyTooLarge" }
        "415": { $ref: "#/components/responses/UnsupportedMediaType" }
        "429": { $ref: "#/components/responses/RateLimited" }
        "500": { $ref: "#/components/responses/InternalError" }

  /account:
    delete:
      operationId: deleteAccount
      summary: Delete the account and everything stored for it
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/DeleteAccountRequest" }
      responses:
        "204":
          description: The account was deleted.
        "400": { $ref: "#/components/responses/BadRequest" }
        "401": { $ref: "#/components/responses/Unauthorized" }
        "403": { $ref: "#/components/responses/WrongPassword" }
        "413": { $ref: "#/components/responses/BodyTooLarge" }
        "415": { $ref: "#/components/responses/UnsupportedMediaType" }
        "429": { $ref: "#/components/responses/RateLimited" }
        "500": { $ref: "#/components/responses/InternalError" }

  /data:
    put:
      operationId: saveData
      summary: Replace the backup with the upload
      description: |
        The live records become those of the upload, whatever their timestamps. Live records absent from
        the upload are removed without tombstones. Uploaded tombstones are added to the stored ones.
        Earlier cursors expire.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/RecordSet" }
      responses:
        "200":
          description: The backup was replaced.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/SaveResponse" }
        "400": { $ref: "#/components/responses/BadRequest" }
        "401": { $ref: "#/components/responses/Unauthorized" }
        "413": { $ref: "#/components/responses/BodyTooLarge" }
        "415": { $ref: "#/components/responses/UnsupportedMediaType" }
        "422": { $ref: "#/components/responses/LimitExceeded" }
        "500": { $ref: "#/components/responses/InternalError" }
    get:
      operationId: restoreData
      summary: Get every live record
      responses:
        "200":
          description: The live records, without the entries and charts of deleted metrics.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/RestoreResponse" }
        "401": { $ref: "#/components/responses/Unauthorized" }
        "500": { $ref: "#/components/responses/InternalError" }
    delete:
      operationId: deleteData
      summary: Delete every record, tombstone and workbook
      responses:
        "204":
          description: The backup was deleted and earlier cursors expired.
        "401": { $ref: "#/components/responses/Unauthorized" }
        "500": { $ref: "#/components/responses/InternalError" }

  /data/summary:
    get:
      operationId: getSummary
      summary: Get the save time and record counts
      responses:
        "200":
          description: The current state of the backup.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Summary" }
        "401": { $ref: "#/components/responses/Unauthorized" }
        "500": { $ref: "#/components/responses/InternalError" }

  /sync:
    post:
      operationId: syncData
      summary: Merge the upload into the backup
      description: |
        Per record, the newest `updatedAt` wins. On a tie a tombstone wins, then the server's copy.

        Without `cursor`, the response is the whole merged set with its tombstones. With `cursor`, it is
        the changes since that cursor and the winner of each uploaded record that lost; uploaded records
        that won are not repeated.

        The live entries and charts of a deleted metric are stored for 30 days but left out of responses.
        They are all sent again when a newer edit revives the metric, and to a device whose metric
        tombstone lost to a newer edit.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/SyncRequest" }
      responses:
        "200":
          description: The records that the device must adopt.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/SyncResponse" }
        "400": { $ref: "#/components/responses/BadRequest" }
        "401": { $ref: "#/components/responses/Unauthorized" }
        "409": { $ref: "#/components/responses/CursorExpired" }
        "413": { $ref: "#/components/responses/BodyTooLarge" }
        "415": { $ref: "#/components/responses/UnsupportedMediaType" }
        "422": { $ref: "#/components/responses/LimitExceeded" }
        "500": { $ref: "#/components/responses/InternalError" }

  /workbooks:
    post:
      operationId: uploadWorkbook
      summary: Keep an exported workbook with the backup
      description: An account keeps at most 10 workbooks of 25 MiB each.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: "#/components/schemas/WorkbookUpload" }
      responses:
        "201":
          description: The workbook was stored.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Workbook" }
        "400": { $ref: "#/components/responses/BadRequest" }
        "401": { $ref: "#/components/responses/Unauthorized" }
        "413": { $ref: "#/components/responses/BodyTooLarge" }
        "415": { $ref: "#/components/responses/UnsupportedMediaType" }
        "422": { $ref: "#/components/responses/LimitExceeded" }
        "500": { $ref: "#/components/responses/InternalError" }
    get:
      operationId: listWorkbooks
      summary: List the saved workbooks
      responses:
        "200":
          description: The workbooks, newest first.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/WorkbookList" }
        "401": { $ref: "#/components/responses/Unauthorized" }
        "500": { $ref: "#/components/responses/InternalError" }

  /workbooks/{id}:
    parameters:
      - name: id
        in: path
        required: true
        schema: { $ref: "#/components/schemas/Id" }
    get:
      operationId: downloadWorkbook
      summary: Download a saved workbook
      responses:
        "200":
          description: The uploaded bytes.
          headers:
            Content-Disposition:
              description: An attachment with the display name, encoded as in RFC 6266.
              required: true
              schema: { type: string }
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema: { type: string, format: binary }
        "401": { $ref: "#/components/responses/Unauthorized" }
        "404": { $ref: "#/components/responses/NotFound" }
        "500": { $ref: "#/components/responses/InternalError" }
    delete:
      operationId: deleteWorkbook
      summary: Delete a saved workbook
      responses:
        "204":
          description: The workbook was deleted.
        "401": { $ref: "#/components/responses/Unauthorized" }
        "404": { $ref: "#/components/responses/NotFound" }
        "500": { $ref: "#/components/responses/InternalError" }

  /events:
    get:
      operationId: subscribeToEvents
      summary: Receive the summary over a WebSocket
      description: |
        The client sends one `EventsAuthentication` text message within 10 seconds of connecting. The
        server answers with the current `Summary` as a text message, and sends another whenever it
        changes. It ends the connection with an `EventsCloseCode`. Any `Origin` is accepted, because the
        token is the only credential.
      security: []
      responses:
        "101":
          description: The connection was upgraded.
        "400": { $ref: "#/components/responses/BadRequest" }
        "426": { $ref: "#/components/responses/UpgradeRequired" }

  /healthz:
    get:
      operationId: getHealth
      summary: Check that the server reaches its database
      security: []
      responses:
        "200":
          description: The database answered.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Health" }
        "503": { $ref: "#/components/responses/Unavailable" }

components:
  securitySchemes:
    bearerToken:
      type: http
      scheme: bearer
      bearerFormat: JWT

  responses:
    BadRequest:
      description: Code `invalid_request`, `invalid_record`, `duplicate_id` or `invalid_reset_code`.
      content:
        application/json:
          schema: { $ref: "#/components/schemas/Error" }
    Unauthorized:
      description: Code `unauthorized`. The token is missing, invalid, expired or revoked.
      content:
        application/json:
          schema: { $ref: "#/components/schemas/Error" }
    InvalidCredentials:
      description: Code `invalid_credentials`. The email is unknown or the password is wrong.
      content:
        application/json:
          schema: { $ref: "#/components/schemas/Error" }
    WrongPassword:
      description: Code `wrong_password`. The token stays valid.
      content:
        application/json:
          schema: { $ref: "#/components/schemas/Error" }
    NotFound:
      description: Code `not_found`.
      content:
        application/json:
          schema: { $ref: "#/components/schemas/Error" }
    EmailTaken:
      description: Code `email_taken`.
      content:
        application/json:
          schema: { $ref: "#/components/schemas/Error" }
    CursorExpired:
      description: Code `cursor_expired`. Repeat the sync with every record and no cursor.
      content:
        application/json:
          schema: { $ref: "#/components/schemas/Error" }
    BodyTooLarge:
      description: Code `body_too_large`. The limit is 128 MiB for records, 25 MiB for a workbook, otherwise 4 KiB.
      content:
        application/json:
          schema: { $ref: "#/components/schemas/Error" }
    UnsupportedMediaType:
      description: Code `unsupported_media_type`. The body is compressed or has another `Content-Type`.
      content:
        application/json:
          schema: { $ref: "#/components/schemas/Error" }
    LimitExceeded:
      description: Code `limit_exceeded`. The account would exceed 200 metrics, 250,000 entries or 10 workbooks.
      content:
        application/json:
          schema: { $ref: "#/components/schemas/Error" }
    UpgradeRequired:
      description: Code `upgrade_required`. The request is not a WebSocket handshake.
      content:
        application/json:
          schema: { $ref: "#/components/schemas/Error" }
    RateLimited:
      description: Code `rate_limited`.
      headers:
        Retry-After:
          description: Seconds until the limit resets.
          schema: { type: integer }
      content:
        application/json:
          schema: { $ref: "#/components/schemas/Error" }
    InternalError:
      description: Code `internal_error`.
      content:
        application/json:
          schema: { $ref: "#/components/schemas/Error" }
    Unavailable:
      description: Code `unavailable`. The database does not answer.
      content:
        application/json:
          schema: { $ref: "#/components/schemas/Error" }

  schemas:
    Id:
      description: A UUID of any version, in lower case.
      type: string
      pattern: "^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$"
    Timestamp:
      description: Accepted as RFC 3339. Returned as by `Date.toISOString()`, in UTC with three decimals.
      type: string
      format: date-time
      example: "2026-03-14T07:30:00.000Z"
    SavedAt:
      description: The time of the last save, or of the last sync that changed a record; `null` without a backup.
      type: string
      format: date-time
      nullable: true
    Cursor:
      description: An opaque marker of one state of the backup. It changes only when the backup changes.
      type: string
      minLength: 1
    MetricKind:
      type: string
      enum: [number, duration, boolean, rating, event]
    Aggregate:
      type: string
      enum: [sum, avg]
    Weekdays:
      description: 0 is Sunday.
      type: array
      maxItems: 7
      items: { type: integer, minimum: 0, maximum: 6 }

    Reminder:
      type: object
      additionalProperties: false
      required: [time]
      properties:
        time: { type: string, pattern: "^([01][0-9]|2[0-3]):[0-5][0-9]$" }
        weekdays: { $ref: "#/components/schemas/Weekdays" }
        intervalDays: { type: integer, minimum: 1, maximum: 365 }

    Metric:
      description: Uploaded with `deleted` true, it is stored and returned as a `MetricTombstone`.
      type: object
      additionalProperties: false
      required:
        [
          id,
          name,
          category,
          kind,
          colour,
          archived,
          createdAt,
          updatedAt,
          deleted,
        ]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        name: { type: string, minLength: 1, maxLength: 60 }
        category: { type: string, maxLength: 30 }
        kind: { $ref: "#/components/schemas/MetricKind" }
        unit: { type: string, maxLength: 30 }
        value2Kind: { $ref: "#/components/schemas/MetricKind" }
        value2Unit: { type: string, maxLength: 30 }
        value2Name: { type: string, maxLength: 30 }
        colour:
          type: string
          pattern: "^#([0-9a-fA-F]{3,4}|[0-9a-fA-F]{6}|[0-9a-fA-F]{8})$"
        icon: { type: string, maxLength: 100 }
        goalValue: { type: number }
        goalDirection: { type: string, enum: [atLeast, atMost] }
        goalPeriod: { type: string, enum: [day, week, month] }
        aggregate: { $ref: "#/components/schemas/Aggregate" }
        dayAttribution: { type: string, enum: [start, end] }
        order: { type: integer, format: int64, minimum: 0 }
        reminders:
          type: array
          maxItems: 10
          items: { $ref: "#/components/schemas/Reminder" }
        archived: { type: boolean }
        presetId: { type: string, maxLength: 100 }
        createdAt: { $ref: "#/components/schemas/Timestamp" }
        updatedAt: { $ref: "#/components/schemas/Timestamp" }
        deleted: { type: boolean }

    Entry:
      description: |
        Values are not checked against the metric's kind. Uploaded with `deleted` true, it is stored and
        returned as an `EntryTombstone`.
      type: object
      additionalProperties: false
      required: [id, metricId, timestamp, updatedAt, deleted]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        metricId: { $ref: "#/components/schemas/Id" }
        timestamp: { $ref: "#/components/schemas/Timestamp" }
        endTimestamp: { $ref: "#/components/schemas/Timestamp" }
        value1: { type: number }
        value2: { type: number }
        note: { type: string, maxLength: 500 }
        updatedAt: { $ref: "#/components/schemas/Timestamp" }
        deleted: { type: boolean }

    RangePreset:
      type: string
      enum: [7d, 30d, 90d, 1y, all]
    CustomRange:
      description: Inclusive local dates.
      type: object
      additionalProperties: false
      required: [from, to]
      properties:
        from: { type: string, format: date }
        to: { type: string, format: date }
    ChartFilters:
      type: object
      additionalProperties: false
      properties:
        min: { type: number }
        max: { type: number }
        noteContains: { type: string, maxLength: 500 }
        weekdays: { $ref: "#/components/schemas/Weekdays" }

    ChartConfig:
      description: |
        A metric's chart has `metricId`. A combined chart has `combinedMetricIds` and `operation` instead.
        Uploaded with `deleted` true, it is stored and returned as a `ChartConfigTombstone`.
      type: object
      additionalProperties: false
      required:
        [
          id,
          type,
          range,
          grouping,
          aggregate,
          valueField,
          filters,
          accumulate,
          difference,
          negative,
          visible,
          order,
          updatedAt,
        ]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        metricId: { $ref: "#/components/schemas/Id" }
        combinedMetricIds:
          type: array
          minItems: 2
          maxItems: 4
          items: { $ref: "#/components/schemas/Id" }
        operation:
          { type: string, enum: [overlay, sum, difference, paramValue] }
        type:
          type: string
          enum:
            [
              line,
              bar,
              histogram,
              pie,
              heatmap,
              paramValue,
              hours,
              days,
              dayFrequency,
              hourFrequency,
            ]
        range:
          oneOf:
            - $ref: "#/components/schemas/RangePreset"
            - $ref: "#/components/schemas/CustomRange"
        grouping:
          type: string
          enum: [none, day, week, month, hourOfDay, weekday]
        aggregate: { $ref: "#/components/schemas/Aggregate" }
        valueField: { type: integer, enum: [1, 2] }
        filters: { $ref: "#/components/schemas/ChartFilters" }
        accumulate: { type: boolean }
        difference: { type: boolean }
        negative: { type: boolean }
        visible: { type: boolean }
        order: { type: integer, format: int64, minimum: 0 }
        binCount: { type: integer, minimum: 5, maximum: 30 }
        movingAverage: { type: boolean }
        updatedAt: { $ref: "#/components/schemas/Timestamp" }
        deleted: { type: boolean }

    MetricTombstone:
      type: object
      additionalProperties: false
      required: [id, updatedAt, deleted]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        updatedAt: { $ref: "#/components/schemas/Timestamp" }
        deleted: { type: boolean, enum: [true] }
    EntryTombstone:
      type: object
      additionalProperties: false
      required: [id, metricId, updatedAt, deleted]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        metricId: { $ref: "#/components/schemas/Id" }
        updatedAt: { $ref: "#/components/schemas/Timestamp" }
        deleted: { type: boolean, enum: [true] }
    ChartConfigTombstone:
      type: object
      additionalProperties: false
      required: [id, updatedAt, deleted]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        metricId: { $ref: "#/components/schemas/Id" }
        updatedAt: { $ref: "#/components/schemas/Timestamp" }
        deleted: { type: boolean, enum: [true] }

    MetricRecord:
      oneOf:
        - $ref: "#/components/schemas/Metric"
        - $ref: "#/components/schemas/MetricTombstone"
    EntryRecord:
      oneOf:
        - $ref: "#/components/schemas/Entry"
        - $ref: "#/components/schemas/EntryTombstone"
    ChartConfigRecord:
      oneOf:
        - $ref: "#/components/schemas/ChartConfig"
        - $ref: "#/components/schemas/ChartConfigTombstone"

    RecordSet:
      description: An id occurs at most once in each array.
      type: object
      additionalProperties: false
      required: [metrics, entries, chartConfigs]
      properties:
        metrics:
          type: array
          items: { $ref: "#/components/schemas/MetricRecord" }
        entries:
          type: array
          items: { $ref: "#/components/schemas/EntryRecord" }
        chartConfigs:
          type: array
          items: { $ref: "#/components/schemas/ChartConfigRecord" }

    SyncRequest:
      description: A `RecordSet` of every record, or of the pending records together with `cursor`.
      type: object
      additionalProperties: false
      required: [metrics, entries, chartConfigs]
      properties:
        metrics:
          type: array
          items: { $ref: "#/components/schemas/MetricRecord" }
        entries:
          type: array
          items: { $ref: "#/components/schemas/EntryRecord" }
        chartConfigs:
          type: array
          items: { $ref: "#/components/schemas/ChartConfigRecord" }
        cursor: { $ref: "#/components/schemas/Cursor" }

    SyncResponse:
      description: Records are in no particular order.
      type: object
      additionalProperties: false
      required: [metrics, entries, chartConfigs, savedAt, cursor]
      properties:
        metrics:
          type: array
          items: { $ref: "#/components/schemas/MetricRecord" }
        entries:
          type: array
          items: { $ref: "#/components/schemas/EntryRecord" }
        chartConfigs:
          type: array
          items: { $ref: "#/components/schemas/ChartConfigRecord" }
        savedAt: { $ref: "#/components/schemas/SavedAt" }
        cursor: { $ref: "#/components/schemas/Cursor" }

    RestoreResponse:
      description: Records are in no particular order.
      type: object
      additionalProperties: false
      required: [metrics, entries, chartConfigs, savedAt, cursor]
      properties:
        metrics:
          type: array
          items: { $ref: "#/components/schemas/Metric" }
        entries:
          type: array
          items: { $ref: "#/components/schemas/Entry" }
        chartConfigs:
          type: array
          items: { $ref: "#/components/schemas/ChartConfig" }
        savedAt: { $ref: "#/components/schemas/SavedAt" }
        cursor: { $ref: "#/components/schemas/Cursor" }

    SaveResponse:
      type: object
      additionalProperties: false
      required: [savedAt, cursor]
      properties:
        savedAt: { $ref: "#/components/schemas/Timestamp" }
        cursor: { $ref: "#/components/schemas/Cursor" }

    Summary:
      description: The counts are those of the records that a restore returns.
      type: object
      additionalProperties: false
      required: [savedAt, cursor, metricCount, entryCount]
      properties:
        savedAt: { $ref: "#/components/schemas/SavedAt" }
        cursor: { $ref: "#/components/schemas/Cursor" }
        metricCount: { type: integer, minimum: 0 }
        entryCount: { type: integer, minimum: 0 }

    Email:
      description: An address of at most 254 characters. Surrounding spaces and letter case are ignored.
      type: string
    NewPassword:
      description: At least 8 characters and at most 72 bytes of UTF-8.
      type: string
      format: password
      minLength: 8
      maxLength: 72
    RegisterRequest:
      type: object
      additionalProperties: false
      required: [email, password]
      properties:
        email: { $ref: "#/components/schemas/Email" }
        password: { $ref: "#/components/schemas/NewPassword" }
    LoginRequest:
      type: object
      additionalProperties: false
      required: [email, password]
      properties:
        email: { $ref: "#/components/schemas/Email" }
        password: { type: string, format: password }
    PasswordResetRequest:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: { $ref: "#/components/schemas/Email" }
    PasswordResetConfirmation:
      type: object
      additionalProperties: false
      required: [email, resetCode, password]
      properties:
        email: { $ref: "#/components/schemas/Email" }
        resetCode:
          description: The 8 digits from the mail. Spaces and hyphens are ignored.
          type: string
        password: { $ref: "#/components/schemas/NewPassword" }
    DeleteAccountRequest:
      type: object
      additionalProperties: false
      required: [password]
      properties:
        password: { type: string, format: password }
    Session:
      type: object
      additionalProperties: false
      required: [token, userId, email]
      properties:
        token:
          description: The bearer token, valid for 90 days.
          type: string
        userId: { $ref: "#/components/schemas/Id" }
        email:
          description: The address, trimmed and in lower case.
          type: string

    WorkbookUpload:
      type: object
      additionalProperties: false
      required: [file]
      properties:
        file:
          description: |
            Not empty. The part's `filename` is the display name, of 1 to 255 characters. It is
            percent-decoded, because React Native's `FormData` percent-encodes it.
          type: string
          format: binary
    Workbook:
      type: object
      additionalProperties: false
      required: [id, name, sizeBytes, createdAt]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        name: { type: string, minLength: 1, maxLength: 255 }
        sizeBytes: { type: integer, minimum: 1 }
        createdAt: { $ref: "#/components/schemas/Timestamp" }
    WorkbookList:
      type: object
      additionalProperties: false
      required: [workbooks]
      properties:
        workbooks:
          type: array
          items: { $ref: "#/components/schemas/Workbook" }

    EventsAuthentication:
      description: The first and only message that a client sends on `/events`.
      type: object
      additionalProperties: false
      required: [token]
      properties:
        token: { type: string }
    EventsCloseCode:
      description: |
        - 1001: the server is shutting down; reconnect.
        - 1009: a message exceeded 4 KiB.
        - 1011: the server failed; reconnect.
        - 4400: the first message was late or not an `EventsAuthentication`.
        - 4401: the token is invalid, expired or revoked; handle it like HTTP 401. An open connection
          gets it too, when its token expires or is revoked.
      type: integer
      enum: [1001, 1009, 1011, 4400, 4401]

    Health:
      type: object
      additionalProperties: false
      required: [status]
      properties:
        status: { type: string, enum: [ok] }

    ErrorCode:
      type: string
      enum:
        - invalid_request
        - invalid_record
        - duplicate_id
        - invalid_reset_code
        - unauthorized
        - invalid_credentials
        - wrong_password
        - not_found
        - method_not_allowed
        - email_taken
        - cursor_expired
        - body_too_large
        - unsupported_media_type
        - limit_exceeded
        - upgrade_required
        - rate_limited
        - internal_error
        - unavailable
    Error:
      type: object
      additionalProperties: false
      required: [code, message]
      properties:
        code: { $ref: "#/components/schemas/ErrorCode" }
        message:
          description: English text that names the cause and can be shown to the user.
          type: string
