openapi: 3.0.3
info:
  title: Reedwell API
  version: 1.0.0
  description: |
    Accounts, journal backup, audio storage and the community of the Reedwell app.

    - Every error has the body `ApiError`. An unknown path is 404 `not_found`, and an unknown method
      405 `method_not_allowed`.
    - String lengths count Unicode code points. U+0000 and lone surrogates are stored as U+FFFD.
    - A JSON request body has at most 64,000 bytes, unless its operation states another limit.
servers:
  - url: /
security:
  - bearerAuth: []
tags:
  - name: health
  - name: auth
  - name: account
  - name: sync
  - name: events
  - name: media
  - name: community
  - name: moderation

paths:
  /health:
    get:
      operationId: getHealth
      tags: [health]
      summary: Check the server and its dependencies
      description: 503 while PostgreSQL is unreachable.
      security: []
      responses:
        '200':
          description: The server can sync.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503': { $ref: '#/components/responses/ServiceUnavailable' }

  /auth/request:
    post:
      operationId: requestLoginCode
      tags: [auth]
      summary: Email a 6-digit login code
      description: |
        The code expires after 10 minutes and replaces the address's earlier codes. The response is
        the same whether or not the address has an account. An address may request 5 codes in any
        hour and 10 in any day; a client IP address, by default, 60 in any hour.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LoginCodeRequest' }
      responses:
        '204':
          description: The mail is queued.
        '400': { $ref: '#/components/responses/BadRequest' }
        '413': { $ref: '#/components/responses/PayloadTooLarge' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503': { $ref: '#/components/responses/ServiceUnavailable' }

  /auth/verify:
    post:
      operationId: verifyLoginCode
      tags: [auth]
      summary: Exchange a login code for tokens
      description: |
        Creates the account on its first sign-in. A code works once, and not after 5 wrong attempts.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LoginCodeVerification' }
      responses:
        '200':
          description: Signed in.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuthSession' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401':
          description: '`invalid_code`: the code is wrong, expired, replaced or used.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ApiError' }
        '413': { $ref: '#/components/responses/PayloadTooLarge' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503': { $ref: '#/components/responses/ServiceUnavailable' }

  /auth/refresh:
    post:
      operationId: refreshAuthSession
      tags: [auth]
      summary: Exchange a refresh token for new tokens
      description: |
        A refresh token works until its successor is used, and always returns the same successor, so
        a request whose response was lost can be repeated. An auth session expires after 180 days
        without a refresh.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshRequest' }
      responses:
        '200':
          description: The new tokens.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuthSession' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '413': { $ref: '#/components/responses/PayloadTooLarge' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503': { $ref: '#/components/responses/ServiceUnavailable' }

  /auth/logout:
    post:
      operationId: endAuthSession
      tags: [auth]
      summary: Sign this device out
      responses:
        '204':
          description: The access and refresh tokens of this auth session no longer work.
        '401': { $ref: '#/components/responses/Unauthorized' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503': { $ref: '#/components/responses/ServiceUnavailable' }

  /profile:
    get:
      operationId: getProfile
      tags: [account]
      summary: Get the caller's profile
      responses:
        '200':
          description: The profile.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503': { $ref: '#/components/responses/ServiceUnavailable' }
    patch:
      operationId: updateProfile
      tags: [account]
      summary: Set the display name, on earlier posts too
      description: The name "Deleted player" is reserved, in any letter case.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProfileUpdate' }
      responses:
        '200':
          description: The updated profile.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '413': { $ref: '#/components/responses/PayloadTooLarge' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503': { $ref: '#/components/responses/ServiceUnavailable' }

  /account:
    delete:
      operationId: deleteAccount
      tags: [account]
      summary: Delete the caller's account
      description: Removes its records, audio and auth sessions, and anonymises its posts.
      responses:
        '204':
          description: The account is deleted.
        '401': { $ref: '#/components/responses/Unauthorized' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503': { $ref: '#/components/responses/ServiceUnavailable' }

  /sync/push:
    post:
      operationId: pushChanges
      tags: [sync]
      summary: Store changed records
      description: |
        One transaction. Each valid record takes the account's next revision, so the next pull
        returns it, but it replaces the stored version only if its `updatedAt` is strictly later.
        An invalid record is listed in `rejected` and does not stop the others. Unknown fields of a
        record are ignored. More than 1,000 records in total, or 48,000,000 bytes, is 413.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushRequest' }
      responses:
        '200':
          description: The valid records are stored.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PushResult' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '413': { $ref: '#/components/responses/PayloadTooLarge' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503': { $ref: '#/components/responses/ServiceUnavailable' }

  /sync/pull:
    get:
      operationId: pullChanges
      tags: [sync]
      summary: Get the records of the next 2,000 revisions
      description: A page can be empty while `hasMore` is true.
      parameters:
        - name: since
          in: query
          required: true
          description: The `cursor` of the previous pull, or 0.
          schema:
            type: integer
            minimum: 0
        - name: checkpoint
          in: query
          description: The `checkpoint` of the previous pull, if it had one.
          schema: { $ref: '#/components/schemas/Uuid' }
      responses:
        '200':
          description: One page of changes.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PullPage' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '409':
          description: |
            `unknown_checkpoint`: the account has no such `checkpoint`, or `since` is above its
            revision, so the server was restored from a backup. Push every record, and pull from 0.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ApiError' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503': { $ref: '#/components/responses/ServiceUnavailable' }

  /events:
    get:
      operationId: subscribeToEvents
      tags: [events]
      summary: Open the WebSocket for live updates
      description: |
        Within 10 seconds the client sends one `SubscribeMessage`. The server answers with a
        `ReadyEvent` and then sends `ServerEvent` messages, each as one JSON text frame.

        | Close code | Cause |
        | --- | --- |
        | 1001 | The server is stopping. |
        | 1008 | The first message is late or is not a `SubscribeMessage`. |
        | 1009 | A message has more than 4,096 bytes. |
        | 1013 | The client reads too slowly, or the token could not be checked. |
        | 4401 | The token is invalid, has expired or was ended. Refresh it before reconnecting. |
      security: []
      responses:
        '101':
          description: The connection is now a WebSocket.
        '400': { $ref: '#/components/responses/BadRequest' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503': { $ref: '#/components/responses/ServiceUnavailable' }

  /media/{recordingId}:
    parameters:
      - $ref: '#/components/parameters/RecordingId'
    put:
      operationId: uploadMedia
      tags: [media]
      summary: Store the audio of a recording
      description: |
        Push the recording first: it is 404 if unknown, or if it, its session or its reed is deleted.
        The upload sets the record's `remotePath` and gives it a new revision, without changing
        `updatedAt`. A repeated upload replaces the file. `Content-Type` is ignored.
      requestBody:
        required: true
        description: The file, of 1 to 50,000,000 bytes.
        content:
          application/octet-stream:
            schema:
              type: string
              format: binary
      responses:
        '200':
          description: The file is stored.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UploadResult' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '404': { $ref: '#/components/responses/NotFound' }
        '413':
          description: |
            `payload_too_large`: the file has more than 50,000,000 bytes.
            `quota_exceeded`: the file does not fit in the account's audio quota.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ApiError' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503': { $ref: '#/components/responses/ServiceUnavailable' }
    get:
      operationId: downloadMedia
      tags: [media]
      summary: Get the audio of a recording
      parameters:
        - name: Range
          in: header
          schema:
            type: string
            example: bytes=1000-
      responses:
        '200':
          description: The whole file.
          content:
            application/octet-stream:
              schema:
                type: string
                format: binary
        '206':
          description: The requested range.
          headers:
            Content-Range:
              schema:
                type: string
          content:
            application/octet-stream:
              schema:
                type: string
                format: binary
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '404': { $ref: '#/components/responses/NotFound' }
        '416':
          description: '`range_not_satisfiable`: `Range` is malformed or outside the file.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ApiError' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503': { $ref: '#/components/responses/ServiceUnavailable' }

  /threads:
    get:
      operationId: listThreads
      tags: [community]
      summary: List or search threads, latest activity first
      description: |
        A token is optional, but an invalid one is 401. Threads started by an author whom the caller
        has blocked are left out. Only moderators get hidden threads.
      security:
        - bearerAuth: []
        - {}
      parameters:
        - name: query
          in: query
          allowEmptyValue: true
          description: |
            English full-text search. A thread matches if one post that the caller can see has all
            the words in its title and body. A blank value lists every thread.
          schema:
            type: string
            maxLength: 100
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of threads.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ThreadPage' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503': { $ref: '#/components/responses/ServiceUnavailable' }
    post:
      operationId: createThread
      tags: [community]
      summary: Start a thread
      description: |
        An account may create 10 posts in any hour, threads and replies together. Repeating a request
        with the same `id` returns the stored post, and does not count again.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewThread' }
      responses:
        '201':
          description: The thread's first post. Its `id` is also the thread's.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Post' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/DisplayNameRequired' }
        '409': { $ref: '#/components/responses/IdConflict' }
        '413': { $ref: '#/components/responses/PayloadTooLarge' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503': { $ref: '#/components/responses/ServiceUnavailable' }

  /threads/{threadId}/posts:
    parameters:
      - $ref: '#/components/parameters/ThreadId'
    get:
      operationId: listPosts
      tags: [community]
      summary: Get a thread and its posts, oldest first
      description: |
        The first page starts with the thread's first post. A token is optional, but an invalid one
        is 401. Posts by blocked authors are left out, and only moderators get hidden posts. A thread
        that `listThreads` leaves out for the caller is 404.
      security:
        - bearerAuth: []
        - {}
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The thread and one page of its posts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PostPage' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '404': { $ref: '#/components/responses/NotFound' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503': { $ref: '#/components/responses/ServiceUnavailable' }
    post:
      operationId: createReply
      tags: [community]
      summary: Reply to a thread
      description: |
        Limited and repeatable like `createThread`. A hidden thread is 404, for moderators too.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewReply' }
      responses:
        '201':
          description: The reply.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Post' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/DisplayNameRequired' }
        '404': { $ref: '#/components/responses/NotFound' }
        '409': { $ref: '#/components/responses/IdConflict' }
        '413': { $ref: '#/components/responses/PayloadTooLarge' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503': { $ref: '#/components/responses/ServiceUnavailable' }

  /posts/{postId}:
    parameters:
      - $ref: '#/components/parameters/PostId'
    delete:
      operationId: deletePost
      tags: [community]
      summary: Delete one of the caller's posts
      description: Deleting a thread's first post deletes the thread with its replies.
      responses:
        '204':
          description: The post is deleted, or already was.
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503': { $ref: '#/components/responses/ServiceUnavailable' }

  /posts/{postId}/report:
    parameters:
      - $ref: '#/components/parameters/PostId'
    post:
      operationId: reportPost
      tags: [community]
      summary: Report a post to the moderators
      description: A second report of the post by the same account replaces the reason.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewReport' }
      responses:
        '204':
          description: The report is stored.
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '404': { $ref: '#/components/responses/NotFound' }
        '413': { $ref: '#/components/responses/PayloadTooLarge' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503': { $ref: '#/components/responses/ServiceUnavailable' }

  /posts/{postId}/hide:
    parameters:
      - $ref: '#/components/parameters/PostId'
    post:
      operationId: hidePost
      tags: [moderation]
      summary: Hide a post and close its reports
      description: Moderators only. Hiding a thread's first post hides the thread.
      responses:
        '204':
          description: The post is hidden, or already was.
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503': { $ref: '#/components/responses/ServiceUnavailable' }

  /posts/{postId}/unhide:
    parameters:
      - $ref: '#/components/parameters/PostId'
    post:
      operationId: unhidePost
      tags: [moderation]
      summary: Show a hidden post again
      description: Moderators only.
      responses:
        '204':
          description: The post is not hidden.
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503': { $ref: '#/components/responses/ServiceUnavailable' }

  /reports:
    get:
      operationId: listReports
      tags: [moderation]
      summary: List the posts that have open reports, longest waiting first
      description: Moderators only. The moderator's own blocks do not apply.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of reported posts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReportPage' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503': { $ref: '#/components/responses/ServiceUnavailable' }

  /reports/{postId}:
    parameters:
      - $ref: '#/components/parameters/PostId'
    delete:
      operationId: dismissReports
      tags: [moderation]
      summary: Close a post's reports without hiding it
      description: Moderators only.
      responses:
        '204':
          description: The post has no open reports.
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503': { $ref: '#/components/responses/ServiceUnavailable' }

  /blocks:
    get:
      operationId: listBlockedAuthors
      tags: [community]
      summary: List the authors whom the caller has blocked, latest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of blocked authors.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BlockedAuthorPage' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503': { $ref: '#/components/responses/ServiceUnavailable' }

  /blocks/{authorId}:
    parameters:
      - $ref: '#/components/parameters/AuthorId'
    put:
      operationId: blockAuthor
      tags: [community]
      summary: Stop showing an author's threads and replies to the caller
      description: The caller's own id is 400.
      responses:
        '204':
          description: The author is blocked, or already was.
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '404': { $ref: '#/components/responses/NotFound' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503': { $ref: '#/components/responses/ServiceUnavailable' }
    delete:
      operationId: unblockAuthor
      tags: [community]
      summary: Show an author's posts to the caller again
      responses:
        '204':
          description: The author is not blocked.
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503': { $ref: '#/components/responses/ServiceUnavailable' }

components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT

  parameters:
    RecordingId:
      name: recordingId
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Uuid' }
    ThreadId:
      name: threadId
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Uuid' }
    PostId:
      name: postId
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Uuid' }
    AuthorId:
      name: authorId
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Uuid' }
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page. Omit it for the first page.
      schema:
        type: string
        maxLength: 100
    Limit:
      name: limit
      in: query
      description: The page size.
      schema:
        type: integer
        minimum: 1
        maximum: 100
        default: 30

  responses:
    BadRequest:
      description: '`invalid_request`: the request is malformed, or a value breaks a rule.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ApiError' }
    Unauthorized:
      description: '`unauthorized`: the token is missing, invalid, expired or ended.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ApiError' }
    Forbidden:
      description: '`forbidden`: the caller is not a moderator, or not the author.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ApiError' }
    DisplayNameRequired:
      description: '`display_name_required`: the caller has no display name yet.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ApiError' }
    NotFound:
      description: '`not_found`: the resource does not exist, or the caller may not see it.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ApiError' }
    IdConflict:
      description: '`id_conflict`: `id` belongs to another post, or to a hidden or deleted one.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ApiError' }
    PayloadTooLarge:
      description: '`payload_too_large`: the request exceeds the limit that `message` names.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ApiError' }
    RateLimited:
      description: '`rate_limited`: too many requests.'
      headers:
        Retry-After:
          description: Seconds until the request can succeed.
          required: true
          schema:
            type: integer
            minimum: 1
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ApiError' }
    InternalError:
      description: '`internal_error`: the server failed, and logged the cause.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ApiError' }
    ServiceUnavailable:
      description: '`service_unavailable`: a dependency is unreachable. Retry later.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ApiError' }

  schemas:
    Uuid:
      type: string
      description: A UUID in lower case.
      pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$'
      x-go-type: uuid.UUID
      x-go-type-import: { path: github.com/google/uuid }
    NullableUuid:
      type: string
      nullable: true
      pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$'
      x-go-type: uuid.UUID
      x-go-type-import: { path: github.com/google/uuid }
    Timestamp:
      type: string
      format: date-time
      description: |
        RFC 3339, in the years 0001 to 9999 in UTC. The server accepts any offset, drops digits below
        a millisecond, and returns UTC with three decimals.
      example: '2027-03-14T09:30:00.000Z'
      x-go-type: jsontime.Timestamp
      x-go-type-import: { path: reedwell/server/internal/jsontime }
    CalendarDate:
      type: string
      format: date
      description: A day in the years 0001 to 9999.
      example: '2027-03-14'

    ErrorCode:
      type: string
      enum:
        - invalid_request
        - invalid_code
        - unauthorized
        - forbidden
        - display_name_required
        - not_found
        - method_not_allowed
        - unknown_checkpoint
        - id_conflict
        - payload_too_large
        - quota_exceeded
        - range_not_satisfiable
        - rate_limited
        - internal_error
        - service_unavailable
    ApiError:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message:
          type: string
          description: The cause, for developers. The app does not show it.
      example:
        code: invalid_request
        message: title must not be blank

    Health:
      type: object
      required: [status]
      properties:
        status:
          type: string
          description: '`degraded` while Redis is unreachable: sync works, but no mail is sent.'
          enum: [ok, degraded]

    EmailInput:
      type: string
      description: An email address. Letter case and surrounding white space are ignored.
      minLength: 1
      maxLength: 254
      example: player@example.com
    LoginCodeRequest:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/EmailInput' }
    LoginCodeVerification:
      type: object
      additionalProperties: false
      required: [email, code]
      properties:
        email: { $ref: '#/components/schemas/EmailInput' }
        code:
          type: string
          description: The 6 digits. White space is ignored.
          minLength: 1
          maxLength: 32
    RefreshRequest:
      type: object
      additionalProperties: false
      required: [refresh]
      properties:
        refresh: { type: string, minLength: 1 }
    AuthSession:
      type: object
      required: [token, refresh, profile]
      properties:
        token:
          type: string
          description: The access token, valid for 15 minutes.
        refresh:
          type: string
          description: The refresh token.
        profile: { $ref: '#/components/schemas/Profile' }
    Profile:
      type: object
      required: [id, email, displayName, isModerator]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        email: { type: string }
        displayName:
          type: string
          description: Empty until the player chooses one.
        isModerator: { type: boolean }
      example:
        id: 0b6f1c52-7d0e-4a39-9c41-5e8a2f7d3b10
        email: player@example.com
        displayName: Marta
        isModerator: false
    ProfileUpdate:
      type: object
      additionalProperties: false
      required: [displayName]
      properties:
        displayName:
          type: string
          description: Stored without surrounding white space. Must not be blank.
          minLength: 1
          maxLength: 100

    InstrumentType:
      type: string
      enum:
        - clarinet
        - soprano_sax
        - alto_sax
        - tenor_sax
        - baritone_sax
        - oboe
        - bassoon
        - other
    Reed:
      type: object
      required:
        - id
        - updatedAt
        - deleted
        - label
        - instrument
        - instrumentId
        - brand
        - cut
        - strength
        - box
        - openedOn
        - routineId
        - isBreakInSkipped
        - retiredOn
        - retireReason
        - notes
        - createdAt
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deleted: { type: boolean }
        label: { type: string, minLength: 1, maxLength: 30 }
        instrument: { $ref: '#/components/schemas/InstrumentType' }
        instrumentId: { $ref: '#/components/schemas/NullableUuid' }
        brand: { type: string, maxLength: 100 }
        cut: { type: string, maxLength: 100 }
        strength: { type: string, maxLength: 100 }
        box: { type: string, maxLength: 100 }
        openedOn: { $ref: '#/components/schemas/CalendarDate' }
        routineId: { $ref: '#/components/schemas/NullableUuid' }
        isBreakInSkipped: { type: boolean }
        retiredOn: { type: string, format: date, nullable: true }
        retireReason:
          type: string
          nullable: true
          enum: [worn_out, chipped, warped, never_good, lost, null]
        notes: { type: string, maxLength: 10000 }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
      example:
        id: 1f4c9a7e-3b52-4d86-9e10-7a2b5c8d0e34
        updatedAt: '2027-03-14T09:30:00.000Z'
        deleted: false
        label: 'Box A #1'
        instrument: tenor_sax
        instrumentId: 2d8e5b31-6a47-4c90-b3f2-9c1d4e7a6b58
        brand: Vandoren
        cut: Java
        strength: '3.5'
        box: A
        openedOn: '2027-03-14'
        routineId: 3b7a2f68-1e95-4a03-8d4c-6f0e9b2a5c17
        isBreakInSkipped: false
        retiredOn: null
        retireReason: null
        notes: Bright, a little stiff in the low register.
        createdAt: '2027-03-14T09:30:00.000Z'
    RoutineStep:
      type: object
      required: [day, minutes, instruction]
      properties:
        day: { type: integer, minimum: 1, maximum: 365 }
        minutes: { type: integer, minimum: 1, maximum: 240 }
        instruction: { type: string, maxLength: 500 }
    Routine:
      type: object
      required: [id, updatedAt, deleted, name, steps]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deleted: { type: boolean }
        name: { type: string, minLength: 1, maxLength: 100 }
        steps:
          type: array
          minItems: 1
          maxItems: 60
          items: { $ref: '#/components/schemas/RoutineStep' }
      example:
        id: 3b7a2f68-1e95-4a03-8d4c-6f0e9b2a5c17
        updatedAt: '2027-03-14T09:20:00.000Z'
        deleted: false
        name: Gentle start
        steps:
          - { day: 1, minutes: 5, instruction: Long tones only. }
          - { day: 2, minutes: 7, instruction: '' }
    Instrument:
      type: object
      required: [id, updatedAt, deleted, name, type]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deleted: { type: boolean }
        name: { type: string, minLength: 1, maxLength: 100 }
        type: { $ref: '#/components/schemas/InstrumentType' }
      example:
        id: 2d8e5b31-6a47-4c90-b3f2-9c1d4e7a6b58
        updatedAt: '2027-03-14T09:10:00.000Z'
        deleted: false
        name: Yamaha 62
        type: tenor_sax
    Mouthpiece:
      type: object
      required: [id, updatedAt, deleted, name, instrumentId]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deleted: { type: boolean }
        name: { type: string, minLength: 1, maxLength: 100 }
        instrumentId: { $ref: '#/components/schemas/Uuid' }
      example:
        id: 4e2c6d90-8b13-4e75-a9d7-0c5f3a1b8e62
        updatedAt: '2027-03-14T09:15:00.000Z'
        deleted: false
        name: Otto Link 7
        instrumentId: 2d8e5b31-6a47-4c90-b3f2-9c1d4e7a6b58
    Session:
      type: object
      required:
        - id
        - updatedAt
        - deleted
        - reedId
        - instrumentId
        - mouthpieceId
        - startedAt
        - endedAt
        - durationSec
        - localDate
        - isBreakIn
        - stepIndex
        - routineId
        - stepCount
        - targetDurationSec
        - rating
        - notes
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deleted: { type: boolean }
        reedId: { $ref: '#/components/schemas/Uuid' }
        instrumentId: { $ref: '#/components/schemas/Uuid' }
        mouthpieceId: { $ref: '#/components/schemas/NullableUuid' }
        startedAt: { $ref: '#/components/schemas/Timestamp' }
        endedAt: { type: string, format: date-time, nullable: true }
        durationSec: { type: integer, minimum: 0, maximum: 2147483647 }
        localDate: { $ref: '#/components/schemas/CalendarDate' }
        isBreakIn: { type: boolean }
        stepIndex:
          type: integer
          nullable: true
          minimum: 0
          maximum: 2147483647
        routineId: { $ref: '#/components/schemas/NullableUuid' }
        stepCount:
          type: integer
          nullable: true
          minimum: 0
          maximum: 2147483647
        targetDurationSec:
          type: integer
          nullable: true
          minimum: 0
          maximum: 2147483647
        rating: { type: integer, nullable: true, minimum: 1, maximum: 5 }
        notes: { type: string, maxLength: 10000 }
      example:
        id: 5c0b3a85-4d69-4b12-97e3-8a6d2f4c1e09
        updatedAt: '2027-03-14T09:40:20.000Z'
        deleted: false
        reedId: 1f4c9a7e-3b52-4d86-9e10-7a2b5c8d0e34
        instrumentId: 2d8e5b31-6a47-4c90-b3f2-9c1d4e7a6b58
        mouthpieceId: 4e2c6d90-8b13-4e75-a9d7-0c5f3a1b8e62
        startedAt: '2027-03-14T09:35:00.000Z'
        endedAt: '2027-03-14T09:40:10.000Z'
        durationSec: 310
        localDate: '2027-03-14'
        isBreakIn: true
        stepIndex: 0
        routineId: 3b7a2f68-1e95-4a03-8d4c-6f0e9b2a5c17
        stepCount: 2
        targetDurationSec: 300
        rating: 4
        notes: Even across the break.
    Recording:
      type: object
      required:
        - id
        - updatedAt
        - deleted
        - sessionId
        - reedId
        - recordedAt
        - durationSec
        - sizeBytes
        - waveform
        - loudnessDb
        - remotePath
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deleted: { type: boolean }
        sessionId: { $ref: '#/components/schemas/Uuid' }
        reedId: { $ref: '#/components/schemas/Uuid' }
        recordedAt: { $ref: '#/components/schemas/Timestamp' }
        durationSec: { type: integer, minimum: 0, maximum: 2147483647 }
        sizeBytes: { type: integer, minimum: 0, maximum: 2147483647 }
        waveform:
          type: array
          maxItems: 128
          items: { type: integer, minimum: 0, maximum: 100 }
        loudnessDb: { type: number, format: double, minimum: -120, maximum: 0 }
        remotePath:
          type: string
          nullable: true
          description: |
            The path of `downloadMedia` while the server has the audio. A pushed value is ignored.
      example:
        id: 6a9d4e13-2c7b-4f58-8e06-b1c3d5f7a920
        updatedAt: '2027-03-14T09:40:10.000Z'
        deleted: false
        sessionId: 5c0b3a85-4d69-4b12-97e3-8a6d2f4c1e09
        reedId: 1f4c9a7e-3b52-4d86-9e10-7a2b5c8d0e34
        recordedAt: '2027-03-14T09:36:00.000Z'
        durationSec: 95
        sizeBytes: 1140000
        waveform: [4, 38, 72, 100, 64, 12]
        loudnessDb: -21.7
        remotePath: null
    Adjustment:
      type: object
      required:
        - id
        - updatedAt
        - deleted
        - reedId
        - type
        - adjustedAt
        - localDate
        - notes
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deleted: { type: boolean }
        reedId: { $ref: '#/components/schemas/Uuid' }
        type:
          type: string
          enum: [sanding, scraping, clipping, wire, other]
        adjustedAt: { $ref: '#/components/schemas/Timestamp' }
        localDate: { $ref: '#/components/schemas/CalendarDate' }
        notes: { type: string, maxLength: 10000 }
      example:
        id: 7c1e8b46-9f30-4d27-a5b8-3e6f0a2c4d71
        updatedAt: '2027-03-15T18:05:00.000Z'
        deleted: false
        reedId: 1f4c9a7e-3b52-4d86-9e10-7a2b5c8d0e34
        type: sanding
        adjustedAt: '2027-03-15T18:00:00.000Z'
        localDate: '2027-03-15'
        notes: Flattened the table.
    Settings:
      type: object
      required:
        - id
        - updatedAt
        - deleted
        - theme
        - accent
        - timerStyle
        - retireMinRating
        - retireWindow
        - retireMaxHours
      properties:
        id: { type: string, enum: [settings] }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deleted: { type: boolean }
        theme: { type: string, enum: [light, dark, system] }
        accent: { type: string, enum: [cane, green, teal, blue, purple] }
        timerStyle: { type: string, enum: [bar, circle] }
        retireMinRating:
          type: number
          format: double
          minimum: 1
          maximum: 5
        retireWindow: { type: integer, minimum: 1, maximum: 50 }
        retireMaxHours:
          type: number
          format: double
          nullable: true
          minimum: 0
          exclusiveMinimum: true
          maximum: 10000
      example:
        id: settings
        updatedAt: '2027-03-14T09:00:00.000Z'
        deleted: false
        theme: system
        accent: cane
        timerStyle: circle
        retireMinRating: 2.5
        retireWindow: 5
        retireMaxHours: null

    TableName:
      type: string
      enum:
        - reeds
        - routines
        - instruments
        - mouthpieces
        - sessions
        - recordings
        - adjustments
        - settings
    PushedChanges:
      type: object
      description: Records by table. A table without changes can be omitted.
      additionalProperties: false
      properties:
        reeds:
          type: array
          maxItems: 1000
          items: { $ref: '#/components/schemas/Reed' }
        routines:
          type: array
          maxItems: 1000
          items: { $ref: '#/components/schemas/Routine' }
        instruments:
          type: array
          maxItems: 1000
          items: { $ref: '#/components/schemas/Instrument' }
        mouthpieces:
          type: array
          maxItems: 1000
          items: { $ref: '#/components/schemas/Mouthpiece' }
        sessions:
          type: array
          maxItems: 1000
          items: { $ref: '#/components/schemas/Session' }
        recordings:
          type: array
          maxItems: 1000
          items: { $ref: '#/components/schemas/Recording' }
        adjustments:
          type: array
          maxItems: 1000
          items: { $ref: '#/components/schemas/Adjustment' }
        settings:
          type: array
          maxItems: 1000
          items: { $ref: '#/components/schemas/Settings' }
    PushRequest:
      type: object
      additionalProperties: false
      required: [changes]
      properties:
        changes: { $ref: '#/components/schemas/PushedChanges' }
    RejectedRecord:
      type: object
      required: [table, id, reason]
      properties:
        table: { $ref: '#/components/schemas/TableName' }
        id:
          type: string
          description: The `id` as it was sent, or empty if it was not a string.
        reason: { type: string }
    PushResult:
      type: object
      required: [rejected]
      properties:
        rejected:
          type: array
          items: { $ref: '#/components/schemas/RejectedRecord' }
    PulledChanges:
      type: object
      description: Records by table. Every table is present.
      required:
        - reeds
        - routines
        - instruments
        - mouthpieces
        - sessions
        - recordings
        - adjustments
        - settings
      properties:
        reeds:
          type: array
          items: { $ref: '#/components/schemas/Reed' }
        routines:
          type: array
          items: { $ref: '#/components/schemas/Routine' }
        instruments:
          type: array
          items: { $ref: '#/components/schemas/Instrument' }
        mouthpieces:
          type: array
          items: { $ref: '#/components/schemas/Mouthpiece' }
        sessions:
          type: array
          items: { $ref: '#/components/schemas/Session' }
        recordings:
          type: array
          items: { $ref: '#/components/schemas/Recording' }
        adjustments:
          type: array
          items: { $ref: '#/components/schemas/Adjustment' }
        settings:
          type: array
          items: { $ref: '#/components/schemas/Settings' }
    PullPage:
      type: object
      required: [changes, cursor, checkpoint, hasMore]
      properties:
        changes: { $ref: '#/components/schemas/PulledChanges' }
        cursor:
          type: integer
          minimum: 0
          description: The highest revision that this page covers.
        checkpoint: { $ref: '#/components/schemas/NullableUuid' }
        hasMore: { type: boolean }
      description: '`checkpoint` is null until the account has stored a record.'

    SubscribeMessage:
      type: object
      description: The first WebSocket message. Without a token, `records_changed` is never sent.
      properties:
        token:
          type: string
          nullable: true
          description: The access token.
    ReadyEvent:
      type: object
      description: |
        The subscription is in place, and earlier changes may have been missed. The server sends it
        again after it may have lost events, so sync and refetch on every one.
      required: [type]
      properties:
        type: { type: string, enum: [ready] }
    RecordsChangedEvent:
      type: object
      description: The account has a new revision. The device that caused it gets the event too.
      required: [type]
      properties:
        type: { type: string, enum: [records_changed] }
    ThreadChangedEvent:
      type: object
      description: A post of the thread was created, deleted, hidden, unhidden or anonymised.
      required: [type, threadId]
      properties:
        type: { type: string, enum: [thread_changed] }
        threadId: { $ref: '#/components/schemas/Uuid' }
    ServerEvent:
      oneOf:
        - $ref: '#/components/schemas/ReadyEvent'
        - $ref: '#/components/schemas/RecordsChangedEvent'
        - $ref: '#/components/schemas/ThreadChangedEvent'

    UploadResult:
      type: object
      required: [remotePath]
      properties:
        remotePath: { type: string }
      example:
        remotePath: /media/6a9d4e13-2c7b-4f58-8e06-b1c3d5f7a920

    NextCursor:
      type: string
      nullable: true
      description: The opaque `cursor` of the next page, or null on the last page.
    AuthorDisplay:
      type: string
      description: The author's current display name, or "Deleted player" if `authorId` is null.
    Thread:
      type: object
      description: |
        `lastActivityAt` is the time of the latest reply that is neither hidden nor deleted, or else
        `createdAt`. It is the same for every caller.
      required:
        - id
        - title
        - preview
        - authorId
        - authorDisplay
        - replyCount
        - createdAt
        - lastActivityAt
        - hidden
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        title: { type: string }
        preview:
          type: string
          description: The first 200 characters of the first post's body.
        authorId: { $ref: '#/components/schemas/NullableUuid' }
        authorDisplay: { $ref: '#/components/schemas/AuthorDisplay' }
        replyCount:
          type: integer
          minimum: 0
          description: Replies that are not hidden, deleted or by an author whom the caller blocked.
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        lastActivityAt: { $ref: '#/components/schemas/Timestamp' }
        hidden:
          type: boolean
          description: Can be true only for a moderator.
      example:
        id: 8d5f2a79-0c64-4e31-b7a2-4f9e1c6b3d85
        title: How long do you soak a new reed?
        preview: Mine feel waterlogged after five minutes.
        authorId: 0b6f1c52-7d0e-4a39-9c41-5e8a2f7d3b10
        authorDisplay: Marta
        replyCount: 3
        createdAt: '2027-03-14T12:00:00.000Z'
        lastActivityAt: '2027-03-14T15:42:00.000Z'
        hidden: false
    Post:
      type: object
      required:
        - id
        - threadId
        - authorId
        - authorDisplay
        - title
        - body
        - createdAt
        - hidden
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        threadId: { $ref: '#/components/schemas/Uuid' }
        authorId: { $ref: '#/components/schemas/NullableUuid' }
        authorDisplay: { $ref: '#/components/schemas/AuthorDisplay' }
        title:
          type: string
          nullable: true
          description: The thread's title on its first post, and null on a reply.
        body: { type: string }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        hidden:
          type: boolean
          description: Can be true only for a moderator.
      example:
        id: 8d5f2a79-0c64-4e31-b7a2-4f9e1c6b3d85
        threadId: 8d5f2a79-0c64-4e31-b7a2-4f9e1c6b3d85
        authorId: 0b6f1c52-7d0e-4a39-9c41-5e8a2f7d3b10
        authorDisplay: Marta
        title: How long do you soak a new reed?
        body: Mine feel waterlogged after five minutes.
        createdAt: '2027-03-14T12:00:00.000Z'
        hidden: false
    ThreadPage:
      type: object
      required: [threads, nextCursor]
      properties:
        threads:
          type: array
          items: { $ref: '#/components/schemas/Thread' }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    PostPage:
      type: object
      required: [thread, posts, nextCursor]
      properties:
        thread: { $ref: '#/components/schemas/Thread' }
        posts:
          type: array
          items: { $ref: '#/components/schemas/Post' }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    PostBody:
      type: string
      description: Plain text, stored without surrounding white space. Must not be blank.
      minLength: 1
      maxLength: 4000
    NewThread:
      type: object
      additionalProperties: false
      required: [id, title, body]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        title:
          type: string
          description: Stored without surrounding white space. Must not be blank.
          minLength: 1
          maxLength: 120
        body: { $ref: '#/components/schemas/PostBody' }
    NewReply:
      type: object
      additionalProperties: false
      required: [id, body]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        body: { $ref: '#/components/schemas/PostBody' }

    ReportReason:
      type: string
      enum: [spam, abuse, off_topic, other]
    NewReport:
      type: object
      additionalProperties: false
      required: [reason]
      properties:
        reason: { $ref: '#/components/schemas/ReportReason' }
    ReportedPost:
      type: object
      description: A post with its open reports. `reportedAt` is the time of the earliest.
      required: [post, threadTitle, reportCount, reasons, reportedAt]
      properties:
        post: { $ref: '#/components/schemas/Post' }
        threadTitle: { type: string }
        reportCount: { type: integer, minimum: 1 }
        reasons:
          type: array
          description: The distinct reasons, in alphabetical order.
          items: { $ref: '#/components/schemas/ReportReason' }
        reportedAt: { $ref: '#/components/schemas/Timestamp' }
    ReportPage:
      type: object
      required: [reports, nextCursor]
      properties:
        reports:
          type: array
          items: { $ref: '#/components/schemas/ReportedPost' }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    BlockedAuthor:
      type: object
      required: [id, displayName]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        displayName: { type: string }
    BlockedAuthorPage:
      type: object
      required: [authors, nextCursor]
      properties:
        authors:
          type: array
          items: { $ref: '#/components/schemas/BlockedAuthor' }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
