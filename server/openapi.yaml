openapi: 3.0.3
info:
  title: Roundmate API
  version: 1.0.0
  description: >-
    JSON in camelCase. Timestamps are epoch milliseconds. Media URLs are paths relative to
    the server. Text is trimmed, and then its length is counted in Unicode code points.
    In a request body, a null field counts as omitted and an unknown field is ignored.
    Operations with an empty `security` list are public; every other operation answers 401
    `unauthorized` without a valid access token.

# Input limits. `npm run generate` writes them as constants for the app and the server.
x-limits:
  emailMaxLength: 254
  passwordMinLength: 8
  passwordMaxBytes: 72
  mailCodeLength: 6
  nameMinLength: 2
  nameMaxLength: 60
  taglineMaxLength: 90
  cityMaxLength: 100
  websiteMaxLength: 200
  industryMaxCount: 3
  longTextMaxLength: 1000
  founderMaxCount: 6
  founderNameMaxLength: 60
  founderRoleMaxLength: 60
  founderBioMaxLength: 300
  amountMaxEur: 1000000000
  photoMaxCount: 6
  imageMaxBytes: 1048576
  imageMaxEdgePixels: 1600
  keywordMaxLength: 100
  filterCountryMaxCount: 30
  messageMaxLength: 2000
  clientIdMaxLength: 64
  reportNoteMaxLength: 1000
  pushTokenMaxLength: 4096

security:
  - accessToken: []

tags:
  - { name: operations, description: Health probes. }
  - { name: auth, description: Sessions and password reset. }
  - { name: account, description: Settings and lifecycle of the own account. }
  - { name: profiles, description: The own profile and those of other members. }
  - { name: media, description: Logos and photos. }
  - { name: discovery, description: 'Suggestions, filters and swipes.' }
  - { name: matches, description: Matches and chat. }
  - { name: communities, description: Membership by code. }
  - { name: safety, description: Reports and blocks. }

paths:
  /healthz:
    get:
      operationId: getHealth
      tags: [operations]
      summary: Check that the process is running
      security: []
      responses:
        '204':
          description: Running.
        default: { $ref: '#/components/responses/Error' }
    head:
      operationId: headHealth
      tags: [operations]
      summary: Probe connectivity from the app
      security: []
      responses:
        '204':
          description: Running.
        default: { $ref: '#/components/responses/Error' }

  /readyz:
    get:
      operationId: getReadiness
      tags: [operations]
      summary: Check that the process can serve requests
      description: >-
        503 `unavailable` while PostgreSQL is unreachable or the process is shutting down.
      security: []
      responses:
        '204':
          description: Ready.
        default: { $ref: '#/components/responses/Error' }

  /auth/signup:
    post:
      operationId: signUp
      tags: [auth]
      summary: Create an account
      description: >-
        The address is trimmed and lower-cased. 409 `email_taken`; 429 `rate_limited`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignUpInput' }
      responses:
        '201':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }

  /auth/login:
    post:
      operationId: logIn
      tags: [auth]
      summary: Start a session
      description: >-
        401 `invalid_credentials`; 403 `account_suspended`; 429 `rate_limited`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Credentials' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }

  /auth/refresh:
    post:
      operationId: refreshSession
      tags: [auth]
      summary: Rotate the tokens of a session
      description: >-
        A refresh token stays valid until its successor is first used. Reuse after that revokes
        the session. 401 `unauthorized`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshTokenInput' }
      responses:
        '200':
          description: The rotated tokens.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }

  /auth/logout:
    post:
      operationId: logOut
      tags: [auth]
      summary: End a session
      description: >-
        Idempotent. Closes the sockets of the session and removes its device token.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshTokenInput' }
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }

  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      tags: [auth]
      summary: Mail a password reset code
      description: >-
        The answer is the same for an unknown address. 429 `rate_limited`; 503
        `mail_unavailable` when the server has no SMTP_URL.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetRequest' }
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }

  /auth/password-reset/confirm:
    post:
      operationId: confirmPasswordReset
      tags: [auth]
      summary: Set a new password with a mailed code
      description: >-
        Ends every session and starts a new one. 400 `invalid_code` for a wrong, expired, used
        or exhausted code and for an unknown address.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetConfirmation' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }

  /account:
    get:
      operationId: getAccount
      tags: [account]
      summary: Get the account settings
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateAccount
      tags: [account]
      summary: Change account settings
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AccountUpdate' }
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteAccount
      tags: [account]
      summary: Delete the account
      description: >-
        Tokens, sockets and visibility end at once. A job removes the files.
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }

  /account/password:
    put:
      operationId: changePassword
      tags: [account]
      summary: Change the password
      description: >-
        Ends every other session. A wrong `currentPassword` is 400 with the field error
        `incorrect`. 429 `rate_limited`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordChange' }
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }

  /account/email-verification:
    post:
      operationId: requestEmailVerification
      tags: [account]
      summary: Mail a verification code
      description: >-
        429 `rate_limited`; 503 `mail_unavailable` when the server has no SMTP_URL.
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }

  /account/email-verification/confirm:
    post:
      operationId: confirmEmailVerification
      tags: [account]
      summary: Verify the address with a mailed code
      description: >-
        400 `invalid_code`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeInput' }
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
        default: { $ref: '#/components/responses/Error' }

  /device-token:
    put:
      operationId: putDeviceToken
      tags: [account]
      summary: Register the push token of this device
      description: >-
        The token is bound to the session and ends with it. A token that another session holds
        moves to this one.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeviceTokenInput' }
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteDeviceToken
      tags: [account]
      summary: Remove the push token of this session
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }

  /profile:
    get:
      operationId: getOwnProfile
      tags: [profiles]
      summary: Get the own profile
      description: >-
        404 `not_found` without one.
      responses:
        '200':
          description: The profile.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OwnProfile' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: putProfile
      tags: [profiles]
      summary: Create or replace the own profile
      description: >-
        400 `validation_failed` lists every invalid field. A live or paused profile needs a logo
        and photos that this account uploaded. `kind` is fixed once the profile has been live.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProfileInput' }
      responses:
        '200':
          description: The stored profile.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OwnProfile' }
        default: { $ref: '#/components/responses/Error' }

  /profiles/{id}:
    get:
      operationId: getProfile
      tags: [profiles]
      summary: Get a profile with its score
      description: >-
        Readable by its owner (every score term is 0), by a match partner and, while live, by
        the other side unless either has reported, blocked or unmatched the other. Otherwise 404
        `not_found`.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The profile.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Suggestion' }
        default: { $ref: '#/components/responses/Error' }

  /media:
    post:
      operationId: uploadMedia
      tags: [media]
      summary: Upload a JPEG, PNG or WebP image
      description: >-
        400 `invalid_image` or `image_dimensions_too_large`; 413 `payload_too_large` above
        `imageMaxBytes`; 429 `rate_limited`.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
      responses:
        '201':
          description: The stored image.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Media' }
        default: { $ref: '#/components/responses/Error' }

  /media/{id}:
    get:
      operationId: getMedia
      tags: [media]
      summary: Get an image
      description: >-
        Ids are unguessable, so no token is required. 404 `not_found`.
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Size'
      responses:
        '200':
          description: The image, without metadata.
          headers:
            Cache-Control:
              schema: { type: string }
          content:
            image/*:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteMedia
      tags: [media]
      summary: Delete an own image
      description: >-
        404 `not_found` for an image of another account; 409 `media_in_use` while the profile
        references it.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }

  /filters:
    get:
      operationId: getFilter
      tags: [discovery]
      summary: Get the stored filter
      responses:
        '200':
          description: The filter.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Filter' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: putFilter
      tags: [discovery]
      summary: Replace the stored filter
      description: >-
        An omitted field is cleared.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FilterInput' }
      responses:
        '200':
          description: The stored filter.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Filter' }
        default: { $ref: '#/components/responses/Error' }

  /discover:
    get:
      operationId: listSuggestions
      tags: [discovery]
      summary: List suggestions
      description: >-
        Applies the stored filter, then orders by score descending, `createdAt` descending and
        id ascending. 409 `profile_required` until the own profile has been live.
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SuggestionPage' }
        default: { $ref: '#/components/responses/Error' }

  /likes:
    get:
      operationId: listInboundLikes
      tags: [discovery]
      summary: List live profiles whose like awaits an answer
      description: >-
        Ordered like `/discover`. Ignores the stored filter.
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InboundLikePage' }
        default: { $ref: '#/components/responses/Error' }

  /swipes:
    post:
      operationId: createSwipe
      tags: [discovery]
      summary: Like or pass a profile
      description: >-
        Idempotent. A like is final and replaces a pass. 400 `invalid_target` for oneself or the
        own side; 404 `not_found` for an unavailable target.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SwipeInput' }
      responses:
        '200':
          description: The active match of the pair, if any.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SwipeResult' }
        default: { $ref: '#/components/responses/Error' }

  /swipes/{toId}:
    delete:
      operationId: undoPass
      tags: [discovery]
      summary: Undo a pass
      description: >-
        Idempotent. 409 `like_is_final` for a like.
      parameters:
        - $ref: '#/components/parameters/ToId'
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }

  /matches:
    get:
      operationId: listMatches
      tags: [matches]
      summary: List active matches, newest activity first
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/PartnerName'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MatchPage' }
        default: { $ref: '#/components/responses/Error' }

  /matches/{matchId}:
    get:
      operationId: getMatch
      tags: [matches]
      summary: Get an active match
      description: >-
        404 `not_found` for a non-member or an ended match.
      parameters:
        - $ref: '#/components/parameters/MatchId'
      responses:
        '200':
          description: The match.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Match' }
        default: { $ref: '#/components/responses/Error' }

  /matches/{matchId}/seen:
    post:
      operationId: markMatchSeen
      tags: [matches]
      summary: Mark a match as opened
      parameters:
        - $ref: '#/components/parameters/MatchId'
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }

  /matches/{matchId}/unmatch:
    post:
      operationId: unmatch
      tags: [matches]
      summary: End a match for good
      description: >-
        Idempotent for a member. 404 `not_found` for a non-member.
      parameters:
        - $ref: '#/components/parameters/MatchId'
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }

  /matches/{matchId}/messages:
    get:
      operationId: listMessages
      tags: [matches]
      summary: List messages, oldest first
      description: >-
        With `after`, the oldest messages after it. With `before`, the newest messages before
        it. With neither, the newest messages. `hasMore` refers to the direction of paging. 404
        `not_found` for a non-member or an ended match.
      parameters:
        - $ref: '#/components/parameters/MatchId'
        - $ref: '#/components/parameters/After'
        - $ref: '#/components/parameters/Before'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MessagePage' }
        default: { $ref: '#/components/responses/Error' }

  /ws:
    get:
      operationId: openSocket
      tags: [matches]
      summary: Open the WebSocket
      description: >-
        Frames are JSON text: `ClientFrame` from the app and `ServerFrame` from the server.
        Close code 4401 means that the access token expired or the session ended, so the client
        refreshes before it reconnects. After any other close it reconnects and resynchronizes
        over HTTP.
      responses:
        '101':
          description: Upgraded.
        default: { $ref: '#/components/responses/Error' }

  /communities:
    get:
      operationId: listCommunities
      tags: [communities]
      summary: List the own communities
      responses:
        '200':
          description: The communities, by name.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CommunityList' }
        default: { $ref: '#/components/responses/Error' }

  /communities/join:
    post:
      operationId: joinCommunity
      tags: [communities]
      summary: Join a community with its code
      description: >-
        404 `code_not_found`; 409 `already_joined`; 423 `community_closed`; 429 `join_blocked`
        with `Retry-After`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeInput' }
      responses:
        '200':
          description: The joined community.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Community' }
        default: { $ref: '#/components/responses/Error' }

  /communities/{id}/membership:
    delete:
      operationId: leaveCommunity
      tags: [communities]
      summary: Leave a community
      description: >-
        Clears a filter that names the community. 404 `not_found` for a non-member.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }

  /reports:
    post:
      operationId: createReport
      tags: [safety]
      summary: Report a profile
      description: >-
        Hides both parties from each other for good and ends their match. Repeating the same
        report stores it once.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReportInput' }
      responses:
        '201':
          description: Stored.
        default: { $ref: '#/components/responses/Error' }

  /blocks:
    post:
      operationId: createBlock
      tags: [safety]
      summary: Block a profile
      description: >-
        Idempotent. Hides both parties from each other for good and ends their match.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BlockInput' }
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    accessToken: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    Id: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    ToId: { name: toId, in: path, required: true, schema: { type: string, format: uuid } }
    MatchId: { name: matchId, in: path, required: true, schema: { type: string } }
    Limit:
      { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 100, default: 20 } }
    Cursor:
      {
        name: cursor,
        in: query,
        description: The `nextCursor` of the previous page.,
        schema: { type: string },
      }
    PartnerName:
      {
        name: partnerName,
        in: query,
        description: 'Part of the name of the partner, ignoring letter case and accents.',
        schema: { type: string },
      }
    After:
      {
        name: after,
        in: query,
        description: A `sequenceNumber`.,
        schema: { type: integer, minimum: 0, maximum: 2147483647 },
      }
    Before:
      {
        name: before,
        in: query,
        description: A `sequenceNumber`.,
        schema: { type: integer, minimum: 1, maximum: 2147483647 },
      }
    Size:
      {
        name: size,
        in: query,
        description: Defaults to `full`.,
        schema: { $ref: '#/components/schemas/ImageSize' },
      }

  responses:
    Error:
      description: A refusal or a failure. Each operation names the codes that are particular to it.
      headers:
        Retry-After:
          description: On 429, the seconds until the next attempt is allowed.
          schema: { type: integer }
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorBody' }

  schemas:
    Industry:
      type: string
      enum:
        [
          ai_data,
          enterprise_software,
          developer_tools,
          fintech,
          consumer,
          health,
          commerce,
          sales_marketing,
          industry_robotics,
          deep_tech,
          media_gaming,
          biotech,
          legal_govtech,
          logistics,
          real_estate,
          future_of_work,
          cybersecurity,
          food_agriculture,
          education,
          climate,
          space_defence,
          energy,
          mobility,
          web3,
        ]

    CooperationModel:
      type: string
      enum: [equity, pilot, co_development, mentoring, distribution, licensing, acquisition]

    Stage:
      type: string
      enum: [idea, pre_seed, seed, series_a, series_b_plus]

    ProfileKind:
      type: string
      enum: [startup, investor, corporate]

    ProfileStatus:
      description: A member sets `draft`, `live` or `paused`.
      type: string
      enum: [draft, live, paused, deleted]

    RadiusKm:
      type: integer
      enum: [10, 25, 50, 100, 250]

    SwipeDecision:
      type: string
      enum: [like, pass]

    ReportReason:
      type: string
      enum: [spam, fake, abusive, other]

    Language:
      type: string
      enum: [en, de]

    DevicePlatform:
      type: string
      enum: [ios, android]

    ImageSize:
      description: Scaled down to a longer edge of 256, 1080 and 1600 pixels, and never enlarged.
      type: string
      enum: [thumbnail, card, full]

    ErrorCode:
      type: string
      enum:
        [
          validation_failed,
          unauthorized,
          invalid_credentials,
          account_suspended,
          email_taken,
          invalid_code,
          not_found,
          profile_required,
          invalid_target,
          like_is_final,
          invalid_image,
          image_dimensions_too_large,
          payload_too_large,
          media_in_use,
          code_not_found,
          already_joined,
          community_closed,
          join_blocked,
          partner_deleted,
          rate_limited,
          mail_unavailable,
          unavailable,
          internal,
        ]

    FieldErrorCode:
      type: string
      enum:
        [
          required,
          invalid,
          invalid_character,
          too_short,
          too_long,
          too_few,
          too_many,
          out_of_range,
          below_minimum,
          immutable,
          unknown_media,
          incorrect,
        ]

    ErrorBody:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message:
          {
            type: string,
            description: 'Technical English. The app shows the translation of `code`.',
          }
        fields:
          {
            type: object,
            description: 'Error by field path, such as `startup.founders.0.name`.',
            additionalProperties: { $ref: '#/components/schemas/FieldErrorCode' },
          }

    Credentials:
      type: object
      required: [email, password]
      properties:
        email: { type: string }
        password: { type: string }

    SignUpInput:
      type: object
      required: [email, password]
      properties:
        email: { type: string }
        password: { type: string }
        language: { $ref: '#/components/schemas/Language' }

    RefreshTokenInput:
      type: object
      required: [refreshToken]
      properties:
        refreshToken: { type: string }

    Session:
      type: object
      required: [userId, accessToken, refreshToken]
      properties:
        userId: { type: string, format: uuid }
        accessToken: { type: string }
        refreshToken: { type: string }

    PasswordResetRequest:
      type: object
      required: [email]
      properties:
        email: { type: string }

    PasswordResetConfirmation:
      type: object
      required: [email, code, password]
      properties:
        email: { type: string }
        code: { type: string }
        password: { type: string }

    PasswordChange:
      type: object
      required: [currentPassword, newPassword]
      properties:
        currentPassword: { type: string }
        newPassword: { type: string }

    CodeInput:
      type: object
      required: [code]
      properties:
        code: { type: string, description: 'Letter case, spaces and hyphens are ignored.' }

    Account:
      type: object
      required: [email, isEmailVerified, notificationsEnabled, language]
      properties:
        email: { type: string }
        isEmailVerified: { type: boolean }
        notificationsEnabled: { type: boolean }
        language: { $ref: '#/components/schemas/Language' }

    AccountUpdate:
      type: object
      properties:
        notificationsEnabled: { type: boolean }
        language: { $ref: '#/components/schemas/Language' }

    DeviceTokenInput:
      type: object
      required: [pushToken, platform]
      properties:
        pushToken: { type: string }
        platform: { $ref: '#/components/schemas/DevicePlatform' }

    Founder:
      type: object
      required: [name, role, bio]
      properties:
        name: { type: string }
        role: { type: string }
        bio: { type: string, description: 'May be empty.' }

    StartupDetails:
      type: object
      required: [stage, fundingSoughtEur, businessModel, founders]
      properties:
        stage: { $ref: '#/components/schemas/Stage' }
        fundingSoughtEur: { type: integer, format: int64 }
        businessModel: { type: string, description: 'May be empty.' }
        founders: { type: array, items: { $ref: '#/components/schemas/Founder' } }

    InvestorDetails:
      description: Details of an investor or a corporate. Responses hold every field.
      type: object
      required: [stages, ticketMinEur, ticketMaxEur, portfolio]
      properties:
        stages: { type: array, items: { $ref: '#/components/schemas/Stage' } }
        ticketMinEur: { type: integer, format: int64 }
        ticketMaxEur:
          {
            type: integer,
            format: int64,
            description: 'A range of 0 to 0 means no equity investment.',
          }
        portfolio: { type: string, description: 'May be empty.' }
        thesis: { type: string }
        isOpenToAllIndustries:
          { type: boolean, description: 'Passes every industry filter. Does not change the score.' }

    ProfileInput:
      description: Holds `startup` for a startup, and `investor` otherwise. `city`, `lat` and `lng` are null together.
      type: object
      required: [kind, name, tagline, industries, cooperationModels, photoUrls, status]
      properties:
        kind: { $ref: '#/components/schemas/ProfileKind' }
        name: { type: string }
        tagline: { type: string }
        city: { type: string, nullable: true }
        countryCode:
          {
            type: string,
            nullable: true,
            description: 'ISO 3166-1 alpha-2 code of the country of `city`.',
          }
        lat: { type: number, format: double, nullable: true }
        lng: { type: number, format: double, nullable: true }
        industries: { type: array, items: { $ref: '#/components/schemas/Industry' } }
        cooperationModels: { type: array, items: { $ref: '#/components/schemas/CooperationModel' } }
        website:
          {
            type: string,
            nullable: true,
            description: 'An http or https URL. Without a scheme, https is assumed.',
          }
        logoUrl: { type: string, nullable: true }
        photoUrls:
          { type: array, items: { type: string }, description: The first is the lead photo. }
        status: { $ref: '#/components/schemas/ProfileStatus' }
        startup: { $ref: '#/components/schemas/StartupDetails' }
        investor: { $ref: '#/components/schemas/InvestorDetails' }

    Profile:
      description: The public fields of a profile.
      type: object
      required:
        [
          id,
          kind,
          status,
          name,
          tagline,
          city,
          countryCode,
          industries,
          cooperationModels,
          website,
          verifiedDomain,
          logoUrl,
          photoUrls,
          createdAt,
          updatedAt,
        ]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/ProfileKind' }
        status: { $ref: '#/components/schemas/ProfileStatus' }
        name: { type: string }
        tagline: { type: string }
        city: { type: string, nullable: true }
        countryCode:
          {
            type: string,
            nullable: true,
            description: 'ISO 3166-1 alpha-2 code of the country of `city`.',
          }
        industries: { type: array, items: { $ref: '#/components/schemas/Industry' } }
        cooperationModels: { type: array, items: { $ref: '#/components/schemas/CooperationModel' } }
        website: { type: string, nullable: true }
        verifiedDomain:
          {
            type: string,
            nullable: true,
            description: 'The registrable domain of `website`, when the verified address is at that domain.',
          }
        logoUrl: { type: string, nullable: true, description: 'Null only in a draft.' }
        photoUrls: { type: array, items: { type: string } }
        startup: { $ref: '#/components/schemas/StartupDetails' }
        investor: { $ref: '#/components/schemas/InvestorDetails' }
        createdAt: { type: integer, format: int64, description: 'The moment of first going live.' }
        updatedAt: { type: integer, format: int64 }

    OwnProfile:
      allOf:
        - $ref: '#/components/schemas/Profile'
        - type: object
          required: [lat, lng]
          properties:
            lat: { type: number, format: double, nullable: true }
            lng: { type: number, format: double, nullable: true }

    Media:
      type: object
      required: [id, url]
      properties:
        id: { type: string, format: uuid }
        url: { type: string }

    FilterInput:
      description: OR within a list, AND between fields.
      type: object
      properties:
        industries: { type: array, items: { $ref: '#/components/schemas/Industry' } }
        stages: { type: array, items: { $ref: '#/components/schemas/Stage' } }
        radiusKm:
          { nullable: true, type: integer, allOf: [{ $ref: '#/components/schemas/RadiusKm' }] }
        amountMinEur: { type: integer, format: int64, nullable: true }
        amountMaxEur: { type: integer, format: int64, nullable: true }
        cooperationModel:
          {
            nullable: true,
            type: string,
            allOf: [{ $ref: '#/components/schemas/CooperationModel' }],
          }
        communityId: { type: string, format: uuid, nullable: true }
        countryCodes: { type: array, items: { type: string } }
        keyword:
          {
            type: string,
            nullable: true,
            description: 'Every word must begin a word of the name, tagline, business model, thesis or portfolio; one of 1 or 2 characters must equal a word. Letter case and accents are ignored.',
          }

    Filter:
      type: object
      required:
        [
          industries,
          stages,
          radiusKm,
          amountMinEur,
          amountMaxEur,
          cooperationModel,
          communityId,
          countryCodes,
          keyword,
        ]
      properties:
        industries: { type: array, items: { $ref: '#/components/schemas/Industry' } }
        stages: { type: array, items: { $ref: '#/components/schemas/Stage' } }
        radiusKm:
          { nullable: true, type: integer, allOf: [{ $ref: '#/components/schemas/RadiusKm' }] }
        amountMinEur: { type: integer, format: int64, nullable: true }
        amountMaxEur: { type: integer, format: int64, nullable: true }
        cooperationModel:
          {
            nullable: true,
            type: string,
            allOf: [{ $ref: '#/components/schemas/CooperationModel' }],
          }
        communityId: { type: string, format: uuid, nullable: true }
        countryCodes: { type: array, items: { type: string } }
        keyword:
          {
            type: string,
            nullable: true,
            description: 'Every word must begin a word of the name, tagline, business model, thesis or portfolio; one of 1 or 2 characters must equal a word. Letter case and accents are ignored.',
          }

    ScoreBreakdown:
      type: object
      required: [industry, stage, amount, community, cooperation]
      properties:
        industry: { type: integer }
        stage: { type: integer }
        amount: { type: integer }
        community: { type: integer }
        cooperation: { type: integer }

    Community:
      type: object
      required: [id, name]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }

    CommunityList:
      type: object
      required: [communities]
      properties:
        communities: { type: array, items: { $ref: '#/components/schemas/Community' } }

    Suggestion:
      type: object
      required: [profile, score, scoreBreakdown, distanceKm, sharedCommunities]
      properties:
        profile: { $ref: '#/components/schemas/Profile' }
        score: { type: integer, description: 'The sum of `scoreBreakdown`, from 0 to 100.' }
        scoreBreakdown: { $ref: '#/components/schemas/ScoreBreakdown' }
        distanceKm:
          { type: integer, nullable: true, description: 'Null when either member has no location.' }
        sharedCommunities: { type: array, items: { $ref: '#/components/schemas/Community' } }

    SuggestionPage:
      type: object
      required: [suggestions, nextCursor]
      properties:
        suggestions: { type: array, items: { $ref: '#/components/schemas/Suggestion' } }
        nextCursor: { type: string, nullable: true, description: 'Null on the last page.' }

    InboundLikePage:
      type: object
      required: [suggestions, totalCount, nextCursor]
      properties:
        suggestions: { type: array, items: { $ref: '#/components/schemas/Suggestion' } }
        totalCount: { type: integer }
        nextCursor: { type: string, nullable: true, description: 'Null on the last page.' }

    SwipeInput:
      type: object
      required: [toId, decision]
      properties:
        toId: { type: string, format: uuid }
        decision: { $ref: '#/components/schemas/SwipeDecision' }

    SwipeResult:
      type: object
      required: [match]
      properties:
        match: { nullable: true, type: object, allOf: [{ $ref: '#/components/schemas/Match' }] }

    MatchPartner:
      type: object
      required: [id, name, logoUrl, kind, status]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, description: 'Empty for a deleted account.' }
        logoUrl: { type: string, nullable: true }
        kind: { $ref: '#/components/schemas/ProfileKind' }
        status: { $ref: '#/components/schemas/ProfileStatus' }

    Match:
      type: object
      required:
        [
          id,
          partner,
          lastMessage,
          unreadCount,
          isSeen,
          readSequenceNumber,
          partnerReadSequenceNumber,
          createdAt,
          lastMessageAt,
        ]
      properties:
        id:
          { type: string, description: 'The two member ids, sorted and joined with an underscore.' }
        partner: { $ref: '#/components/schemas/MatchPartner' }
        lastMessage:
          { nullable: true, type: object, allOf: [{ $ref: '#/components/schemas/Message' }] }
        unreadCount: { type: integer }
        isSeen: { type: boolean }
        readSequenceNumber:
          { type: integer, description: 'The last message that the member has read.' }
        partnerReadSequenceNumber:
          { type: integer, description: 'The last message that the partner has read.' }
        createdAt: { type: integer, format: int64 }
        lastMessageAt:
          {
            type: integer,
            format: int64,
            description: 'Equals `createdAt` until the first message.',
          }

    MatchPage:
      type: object
      required: [matches, badgeCount, nextCursor]
      properties:
        matches: { type: array, items: { $ref: '#/components/schemas/Match' } }
        badgeCount:
          {
            type: integer,
            description: 'Over all active matches, the unread messages, plus 1 for each unopened match that has none.',
          }
        nextCursor: { type: string, nullable: true, description: 'Null on the last page.' }

    Message:
      type: object
      required: [id, matchId, senderId, clientId, sequenceNumber, text, sentAt, readBy]
      properties:
        id: { type: string, format: uuid }
        matchId: { type: string }
        senderId: { type: string, format: uuid }
        clientId: { type: string }
        sequenceNumber:
          { type: integer, description: 'Counts from 1 within a match, without gaps.' }
        text: { type: string }
        sentAt: { type: integer, format: int64 }
        readBy:
          {
            type: array,
            items: { type: string, format: uuid },
            description: Holds the recipient once the recipient has read the message.,
          }

    MessagePage:
      type: object
      required: [messages, hasMore]
      properties:
        messages: { type: array, items: { $ref: '#/components/schemas/Message' } }
        hasMore: { type: boolean }

    ReportInput:
      type: object
      required: [targetId, reason]
      properties:
        targetId: { type: string, format: uuid }
        reason: { $ref: '#/components/schemas/ReportReason' }
        note: { type: string }

    BlockInput:
      type: object
      required: [targetId]
      properties:
        targetId: { type: string, format: uuid }

    MessageSend:
      type: object
      required: [matchId, text, clientId]
      properties:
        matchId: { type: string }
        text: { type: string }
        clientId: { type: string }

    MessageRead:
      type: object
      required: [matchId, sequenceNumber]
      properties:
        matchId: { type: string }
        sequenceNumber: { type: integer }

    MessageAck:
      description: Sent after the commit.
      type: object
      required: [clientId, id, sequenceNumber]
      properties:
        clientId: { type: string }
        id: { type: string, format: uuid }
        sequenceNumber: { type: integer }

    MessageRejection:
      type: object
      required: [clientId, code]
      properties:
        clientId: { type: string }
        code: { $ref: '#/components/schemas/ErrorCode' }

    ReadReceipt:
      type: object
      required: [matchId, readerId, sequenceNumber]
      properties:
        matchId: { type: string }
        readerId: { type: string, format: uuid }
        sequenceNumber: { type: integer }

    MatchEnd:
      type: object
      required: [matchId]
      properties:
        matchId: { type: string }

    ClientFrame:
      oneOf:
        - type: object
          required: [type, data]
          properties:
            type: { type: string, enum: [message.send] }
            data: { $ref: '#/components/schemas/MessageSend' }
        - type: object
          required: [type, data]
          properties:
            type: { type: string, enum: [message.read] }
            data: { $ref: '#/components/schemas/MessageRead' }

    ServerFrame:
      oneOf:
        - type: object
          required: [type, data]
          properties:
            type: { type: string, enum: [message.ack] }
            data: { $ref: '#/components/schemas/MessageAck' }
        - type: object
          required: [type, data]
          properties:
            type: { type: string, enum: [message.rejected] }
            data: { $ref: '#/components/schemas/MessageRejection' }
        - type: object
          description: Sent to every device of both members.
          required: [type, data]
          properties:
            type: { type: string, enum: [message.new] }
            data: { $ref: '#/components/schemas/Message' }
        - type: object
          description: Sent to every device of both members.
          required: [type, data]
          properties:
            type: { type: string, enum: [message.read] }
            data: { $ref: '#/components/schemas/ReadReceipt' }
        - type: object
          required: [type, data]
          properties:
            type: { type: string, enum: [match.new] }
            data: { $ref: '#/components/schemas/Match' }
        - type: object
          description: The member opened the match, or the partner deleted the account.
          required: [type, data]
          properties:
            type: { type: string, enum: [match.updated] }
            data: { $ref: '#/components/schemas/Match' }
        - type: object
          required: [type, data]
          properties:
            type: { type: string, enum: [match.unmatched] }
            data: { $ref: '#/components/schemas/MatchEnd' }
