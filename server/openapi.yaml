openapi: 3.0.3
info:
  title: Doorbook API
  version: 1.0.0
  description: |
    The contract between the Doorbook app and its server. Times are RFC 3339 and prices are cents.
    Clients generate record ids. A record omits optional fields that have no value.
    Text is trimmed and loses control characters; email addresses are lower-cased.
    Every write accepts an `Idempotency-Key` header (a UUID): a repeat only returns the current record.
    A record of another agent answers 404, and a deleted record answers 410.
security:
  - bearerAuth: []
paths:
  /settings:
    get:
      operationId: getServerSettings
      description: 'Returns the public configuration of the server.'
      security: []
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/ServerSettings' } } }
        default: { $ref: '#/components/responses/Failure' }
  /auth/signup:
    post:
      operationId: signUp
      description: 'Creates an agent and a session. 409 `email_taken`.'
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SignUpRequest' } } }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Failure' }
  /auth/login:
    post:
      operationId: logIn
      description: 'Creates a session. 401 `invalid_credentials`.'
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/LoginRequest' } } }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Failure' }
  /auth/google:
    post:
      operationId: logInWithGoogle
      description: 'Exchanges a one-time code for a session. 401 `invalid_code`, 409 `email_taken`.'
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ProviderCode' } } }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Failure' }
  /auth/apple:
    post:
      operationId: logInWithApple
      description: 'Exchanges a one-time code for a session. 401 `invalid_code`, 409 `email_taken`.'
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ProviderCode' } } }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Failure' }
  /auth/{provider}/start:
    get:
      operationId: startAuthorization
      description: 'Redirects a browser to the provider. The flow ends at `redirectUri` with `code` or `error` (`cancelled`, `failed`). 404 `provider_unavailable`.'
      tags: [handwritten]
      security: []
      parameters:
        - $ref: '#/components/parameters/Provider'
        - $ref: '#/components/parameters/CodeChallenge'
        - $ref: '#/components/parameters/RedirectUri'
      responses:
        '302': { description: Redirect to the provider. }
        default: { $ref: '#/components/responses/Failure' }
  /auth/{provider}/callback:
    get:
      operationId: receiveAuthorizationRedirect
      description: 'The redirect URI to register with Google. Takes `state` and `code` or `error` in the query, and redirects to `redirectUri`.'
      tags: [handwritten]
      security: []
      parameters:
        - $ref: '#/components/parameters/Provider'
      responses:
        '303': { description: Redirect to the app. }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: receiveAuthorizationForm
      description: 'The return URL to register with Apple. Takes the same values, and `user`, as a form.'
      tags: [handwritten]
      security: []
      parameters:
        - $ref: '#/components/parameters/Provider'
      responses:
        '303': { description: Redirect to the app. }
        default: { $ref: '#/components/responses/Failure' }
  /auth/refresh:
    post:
      operationId: refreshSession
      description: 'Rotates the refresh token. 401 `unauthenticated` or `account_deleted`.'
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RefreshRequest' } } }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Failure' }
  /auth/logout:
    post:
      operationId: logOut
      description: 'Ends the session of the refresh token.'
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RefreshRequest' } } }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Failure' }
  /auth/forgot-password:
    post:
      operationId: requestPasswordReset
      description: 'Emails a single-use link. Answers 204 whether or not the account exists.'
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/EmailRequest' } } }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Failure' }
  /auth/reauthenticate:
    post:
      operationId: reauthenticate
      description: 'Returns a single-use token that lasts 5 minutes. 403 `wrong_password`, `invalid_code` or `identity_mismatch`.'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReauthenticationRequest' } } }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/Reauthentication' } } }
        default: { $ref: '#/components/responses/Failure' }
  /account:
    patch:
      operationId: patchAccount
      description: 'Changes the given profile fields.'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AccountPatch' } } }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/Agent' } } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteAccount
      description: 'Deletes the agent and all of their data. 403 `reauthentication_required`.'
      parameters:
        - $ref: '#/components/parameters/ReauthenticationToken'
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Failure' }
  /account/email:
    put:
      operationId: changeEmail
      description: 'Changes the login address. 403 `reauthentication_required`, 409 `email_taken`.'
      parameters:
        - $ref: '#/components/parameters/ReauthenticationToken'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/EmailRequest' } } }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/Agent' } } }
        default: { $ref: '#/components/responses/Failure' }
  /account/password:
    put:
      operationId: changePassword
      description: 'Sets the password and ends the other sessions. 403 `reauthentication_required`.'
      parameters:
        - $ref: '#/components/parameters/ReauthenticationToken'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PasswordRequest' } } }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/Agent' } } }
        default: { $ref: '#/components/responses/Failure' }
  /account/photo:
    post:
      operationId: uploadProfilePhoto
      description: 'Replaces the profile photo.'
      tags: [handwritten]
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [photo]
              properties:
                photo: { type: string, format: binary }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/Agent' } } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteProfilePhoto
      description: 'Removes the profile photo.'
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/Agent' } } }
        default: { $ref: '#/components/responses/Failure' }
  /account/identities/{provider}:
    put:
      operationId: linkIdentity
      description: 'Links a provider identity. 403 `reauthentication_required` or `invalid_code`, 409 `identity_taken`.'
      parameters:
        - $ref: '#/components/parameters/Provider'
        - $ref: '#/components/parameters/ReauthenticationToken'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ProviderCode' } } }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/Agent' } } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: unlinkIdentity
      description: 'Unlinks a provider identity. 409 `last_login_method`.'
      parameters:
        - $ref: '#/components/parameters/Provider'
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/Agent' } } }
        default: { $ref: '#/components/responses/Failure' }
  /account/pin-reset-code:
    post:
      operationId: requestPinResetCode
      description: 'Emails a 6-digit code for resetting the kiosk PIN.'
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Failure' }
  /account/pin-reset:
    post:
      operationId: resetKioskPin
      description: 'Replaces the kiosk PIN hash. 403 `wrong_password` or `wrong_code`.'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PinResetRequest' } } }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/Agent' } } }
        default: { $ref: '#/components/responses/Failure' }
  /account/crm-test:
    post:
      operationId: sendCrmTest
      description: 'Sends a sample lead to `crmEmail`. 402 `premium_required`, 409 `crm_not_configured`, 422 `email_refused`.'
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Failure' }
  /billing/purchases:
    post:
      operationId: verifyPurchase
      description: 'Verifies a store purchase and updates the plan. 403 `purchases_unavailable`, 422 `invalid_purchase`, 409 `purchase_taken`.'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/Purchase' } } }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/Agent' } } }
        default: { $ref: '#/components/responses/Failure' }
  /billing/receipts:
    get:
      operationId: listReceipts
      description: 'Lists verified purchases, newest first.'
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/ReceiptList' } } }
        default: { $ref: '#/components/responses/Failure' }
  /sync:
    get:
      operationId: getSyncPage
      description: 'Returns the changes after a cursor, or everything without one.'
      parameters:
        - $ref: '#/components/parameters/Since'
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/SyncPage' } } }
        default: { $ref: '#/components/responses/Failure' }
  /leads/stream:
    get:
      operationId: streamChanges
      description: 'Sends a `change` event on connect, after each write and every 20 s. Its data is `{"syncVersion", "epoch"}`.'
      tags: [handwritten]
      responses:
        '200':
          description: Server-sent events.
          content: { text/event-stream: { schema: { type: string } } }
        default: { $ref: '#/components/responses/Failure' }
  /listings/{id}:
    put:
      operationId: putListing
      description: 'Creates a listing or replaces its details.'
      parameters:
        - $ref: '#/components/parameters/RecordId'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ListingInput' } } }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/Listing' } } }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: patchListing
      description: 'Changes status, publication, photo order or cover.'
      parameters:
        - $ref: '#/components/parameters/RecordId'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ListingPatch' } } }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/Listing' } } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteListing
      description: 'Deletes a listing with its photos, open houses and visitors. 409 `has_new_visitors`.'
      parameters:
        - $ref: '#/components/parameters/RecordId'
        - $ref: '#/components/parameters/VisitorCount'
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Failure' }
  /listings/{id}/photos:
    post:
      operationId: uploadPhoto
      description: 'Stores a JPEG, PNG or WebP photo. 413 `too_large`, 422 `invalid_image`, 409 `photo_limit_reached`.'
      tags: [handwritten]
      parameters:
        - $ref: '#/components/parameters/RecordId'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [id, photo]
              properties:
                id: { type: string, format: uuid }
                photo: { type: string, format: binary }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/Photo' } } }
        default: { $ref: '#/components/responses/Failure' }
  /photos/{id}:
    delete:
      operationId: deletePhoto
      description: 'Deletes a photo and its files.'
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Failure' }
  /question-sets/{id}:
    put:
      operationId: putQuestionSet
      description: 'Creates or replaces a question set, and archives removed questions. 409 `question_has_answers`.'
      parameters:
        - $ref: '#/components/parameters/RecordId'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/QuestionSetInput' } } }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/QuestionSet' } } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteQuestionSet
      description: 'Deletes a question set and archives its questions.'
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Failure' }
  /email-templates/{id}:
    put:
      operationId: putEmailTemplate
      description: 'Creates or replaces an email template.'
      parameters:
        - $ref: '#/components/parameters/RecordId'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/EmailTemplateInput' } } }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/EmailTemplate' } } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteEmailTemplate
      description: 'Deletes an email template.'
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Failure' }
  /test-emails:
    post:
      operationId: sendTestEmail
      description: 'Sends the template to the agent with sample values. 422 `email_refused`.'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/EmailTemplateInput' } } }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Failure' }
  /open-houses/{id}:
    put:
      operationId: putOpenHouse
      description: 'Creates or replaces an open house. 402 `plan_limit_reached`, 410 `parent_deleted`.'
      parameters:
        - $ref: '#/components/parameters/RecordId'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/OpenHouseInput' } } }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/OpenHouse' } } }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: patchOpenHouse
      description: 'Cancels or resumes the unsent follow-ups.'
      parameters:
        - $ref: '#/components/parameters/RecordId'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/OpenHousePatch' } } }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/OpenHouse' } } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteOpenHouse
      description: 'Deletes an open house with its visitors. 409 `has_new_visitors`.'
      parameters:
        - $ref: '#/components/parameters/RecordId'
        - $ref: '#/components/parameters/VisitorCount'
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Failure' }
  /open-houses/{id}/start:
    post:
      operationId: startOpenHouse
      description: 'Records the first kiosk start.'
      parameters:
        - $ref: '#/components/parameters/RecordId'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/Occurrence' } } }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/OpenHouse' } } }
        default: { $ref: '#/components/responses/Failure' }
  /open-houses/{id}/end:
    post:
      operationId: endOpenHouse
      description: 'Records the manual end.'
      parameters:
        - $ref: '#/components/parameters/RecordId'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/Occurrence' } } }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/OpenHouse' } } }
        default: { $ref: '#/components/responses/Failure' }
  /open-houses/{id}/reopen:
    post:
      operationId: reopenOpenHouse
      description: 'Undoes the manual end, until `endsAt` + 2 h. 409 `reopen_expired`.'
      parameters:
        - $ref: '#/components/parameters/RecordId'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/Occurrence' } } }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/OpenHouse' } } }
        default: { $ref: '#/components/responses/Failure' }
  /open-houses/{id}/follow-ups:
    post:
      operationId: sendFollowUps
      description: 'Makes the unsent follow-ups due now. 402 `premium_required`, 409 `open_house_not_ended` or `template_missing`.'
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/OpenHouse' } } }
        default: { $ref: '#/components/responses/Failure' }
  /open-houses/{id}/report:
    put:
      operationId: putReport
      description: 'Creates or updates the seller report. The result has `reportToken`.'
      parameters:
        - $ref: '#/components/parameters/RecordId'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReportInput' } } }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/OpenHouse' } } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteReport
      description: 'Revokes the seller report link.'
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Failure' }
  /visitors/{id}:
    put:
      operationId: putVisitor
      description: 'Stores a sign-in. A repeat changes nothing. 410 `parent_deleted` when the open house is gone.'
      parameters:
        - $ref: '#/components/parameters/RecordId'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/VisitorInput' } } }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/Visitor' } } }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: patchVisitor
      description: 'Changes the given fields. 402 `premium_required` for a locked visitor.'
      parameters:
        - $ref: '#/components/parameters/RecordId'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/VisitorPatch' } } }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/Visitor' } } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteVisitor
      description: 'Deletes a visitor.'
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Failure' }
  /visitors/{id}/follow-up:
    post:
      operationId: sendVisitorFollowUp
      description: 'Makes the held or failed follow-up to the current address of the visitor due now. 402 `premium_required`, 409 `follow_up_unavailable`.'
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/Visitor' } } }
        default: { $ref: '#/components/responses/Failure' }
  /visitors/{id}/crm-delivery:
    post:
      operationId: sendVisitorToCrm
      description: 'Queues the visitor for the CRM again, with notes and rating. 402 `premium_required`, 409 `crm_not_configured`.'
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Failure' }
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    RecordId: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    Provider: { name: provider, in: path, required: true, schema: { type: string, description: '`google` or `apple`.' } }
    CodeChallenge:
      name: codeChallenge
      in: query
      required: true
      description: Unpadded base64url SHA-256 of the code verifier (PKCE S256).
      schema: { type: string }
    RedirectUri:
      name: redirectUri
      in: query
      required: true
      description: '`doorbook://auth`.'
      schema: { type: string }
    Since: { name: since, in: query, schema: { type: string } }
    VisitorCount:
      name: visitorCount
      in: query
      description: The number of visitors that the agent agreed to delete; 0 when omitted.
      schema: { type: integer }
    ReauthenticationToken: { name: X-Reauthentication-Token, in: header, schema: { type: string } }
  responses:
    Failure:
      description: Failure.
      content: { application/json: { schema: { $ref: '#/components/schemas/Error' } } }
  schemas:
    Error:
      type: object
      x-go-type: model.Error
      required: [code, message]
      properties:
        code: { type: string }
        message: { type: string, description: 'For developers.' }
        fields: { type: object, additionalProperties: { type: string }, description: 'Maps a field name to `required`, `too_long`, `too_many`, `out_of_range`, `weak_password` or `invalid`.' }
    ServerSettings:
      type: object
      required: [publicUrl, identityProviders]
      properties:
        publicUrl: { type: string, description: 'The base of every public link.' }
        supportEmail: { type: string, x-go-type-skip-optional-pointer: true }
        identityProviders: { type: array, items: { type: string }, description: 'The configured providers: `google`, `apple`.' }
    Agent:
      type: object
      x-go-type: model.Agent
      required: [id, authUid, name, email, plan, loginMethods, publicToken, deletedOpenHouseMonths, createdAt, syncVersion]
      properties:
        id: { type: string, format: uuid }
        authUid: { type: string }
        name: { type: string }
        email: { type: string }
        brokerage: { type: string }
        phoneE164: { type: string }
        photoUrl: { type: string, description: 'Relative to the address of the server.' }
        licenseNumber: { type: string }
        officeAddress: { type: string }
        replyToEmail: { type: string }
        kioskPinHash: { type: string }
        plan: { type: string, enum: [free, premium] }
        premiumExpiresAt: { type: string, format: date-time }
        subscriptionProductId: { type: string, description: '`premium_monthly` or `premium_annual`; omitted for a granted plan.' }
        loginMethods: { type: array, items: { type: string }, description: 'Any of `password`, `google`, `apple`.' }
        publicToken: { type: string, description: 'The permanent QR code is `/a/{publicToken}`.' }
        crmEmail: { type: string }
        crmDeliveredAt: { type: string, format: date-time }
        crmError: { type: string, enum: [refused, unreachable], description: 'The outcome of the last attempt, when it failed.' }
        deletedOpenHouseMonths: { type: array, items: { type: string }, description: 'One `YYYY-MM` for each deleted open house that still counts against the free plan.' }
        createdAt: { type: string, format: date-time }
        syncVersion: { type: integer, format: int64 }
    Listing:
      type: object
      x-go-type: model.Listing
      required: [id, address, status, pagePublished, pageSlug, photoIds, createdAt, updatedAt, syncVersion]
      properties:
        id: { type: string, format: uuid }
        address: { type: string }
        price: { type: integer, format: int64 }
        beds: { type: number, format: double }
        baths: { type: number, format: double }
        areaSqft: { type: integer }
        description: { type: string }
        listedBy: { type: string }
        status: { type: string, enum: [active, pending, sold, off_market] }
        pagePublished: { type: boolean }
        pageSlug: { type: string }
        photoIds: { type: array, items: { type: string, format: uuid }, description: 'The requested order. It may name photos that have not been uploaded yet.' }
        coverPhotoId: { type: string, format: uuid, description: 'The requested cover. Position 0 is the cover while this photo does not exist.' }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
        syncVersion: { type: integer, format: int64 }
    Photo:
      type: object
      x-go-type: model.Photo
      required: [id, listingId, storagePath, width, height, position, isCover, syncVersion]
      properties:
        id: { type: string, format: uuid }
        listingId: { type: string, format: uuid }
        storagePath: { type: string, description: 'Ends in `/large.jpg`; `medium.jpg` and `thumbnail.jpg` are beside it.' }
        width: { type: integer }
        height: { type: integer }
        position: { type: integer }
        isCover: { type: boolean }
        syncVersion: { type: integer, format: int64 }
    Question:
      type: object
      x-go-type: model.Question
      required: [id, type, label]
      properties:
        id: { type: string, format: uuid }
        type: { type: string, enum: [text, yes_no, single, multi] }
        label: { type: string }
        options: { type: array, items: { type: string } }
        required: { type: boolean }
        semanticType: { type: string, enum: [has_buyer_agent] }
    QuestionSet:
      type: object
      x-go-type: model.QuestionSet
      required: [id, name, questions, createdAt, syncVersion]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        questions: { type: array, items: { $ref: '#/components/schemas/Question' } }
        createdAt: { type: string, format: date-time }
        syncVersion: { type: integer, format: int64 }
    ArchivedQuestion:
      type: object
      description: 'A removed question, kept so that its answers keep their label.'
      x-go-type: model.ArchivedQuestion
      required: [id, type, label, syncVersion]
      properties:
        id: { type: string, format: uuid }
        type: { type: string, enum: [text, yes_no, single, multi] }
        label: { type: string }
        semanticType: { type: string, enum: [has_buyer_agent] }
        syncVersion: { type: integer, format: int64 }
    EmailTemplate:
      type: object
      x-go-type: model.EmailTemplate
      required: [id, subject, body, createdAt, syncVersion]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        subject: { type: string }
        body: { type: string }
        createdAt: { type: string, format: date-time }
        syncVersion: { type: integer, format: int64 }
    OpenHouse:
      type: object
      x-go-type: model.OpenHouse
      required: [id, listingId, startsAt, endsAt, timeZone, sendDelayHours, skipsRepresentedVisitors, status, isFollowUpEnabled, isFollowUpCancelled, publicToken, reportQuestionIds, createdAt, syncVersion]
      properties:
        id: { type: string, format: uuid }
        listingId: { type: string, format: uuid }
        startsAt: { type: string, format: date-time }
        endsAt: { type: string, format: date-time }
        timeZone: { type: string }
        sendDelayHours: { type: integer }
        questionSetId: { type: string, format: uuid }
        templateId: { type: string, format: uuid }
        notice: { type: string }
        phoneCountry: { type: string }
        skipsRepresentedVisitors: { type: boolean }
        status: { type: string, enum: [scheduled, live, ended], description: 'At the time of the response. Clients derive it from the timestamps.' }
        startedAt: { type: string, format: date-time, description: 'The first kiosk start.' }
        manuallyEndedAt: { type: string, format: date-time }
        endedAt: { type: string, format: date-time, description: 'Set once the server has recorded the end.' }
        isFollowUpEnabled: { type: boolean, description: 'The agent had Premium at the end, or requested the follow-ups later.' }
        isFollowUpCancelled: { type: boolean }
        followUpRequestedAt: { type: string, format: date-time }
        publicToken: { type: string }
        reportToken: { type: string }
        reportComment: { type: string }
        reportQuestionIds: { type: array, items: { type: string, format: uuid } }
        createdAt: { type: string, format: date-time }
        syncVersion: { type: integer, format: int64 }
    Answers:
      type: object
      description: Maps a question id to a string, a boolean or a list of strings.
      x-go-type: model.Answers
      additionalProperties:
        oneOf: [{ type: string }, { type: boolean }, { type: array, items: { type: string } }]
    Visitor:
      type: object
      description: 'A locked visitor has only the required fields.'
      x-go-type: model.Visitor
      required: [id, openHouseId, firstName, isLocked, createdAt, syncVersion]
      properties:
        id: { type: string, format: uuid }
        openHouseId: { type: string, format: uuid }
        firstName: { type: string }
        lastName: { type: string }
        email: { type: string }
        phoneE164: { type: string }
        answers: { $ref: '#/components/schemas/Answers' }
        consent: { type: boolean }
        consentText: { type: string }
        consentSource: { type: string, enum: [form, in_person] }
        consentedAt: { type: string, format: date-time }
        noticeText: { type: string }
        source: { type: string, enum: [kiosk, qr, manual] }
        rating: { type: integer }
        notes: { type: string }
        isFollowUpSkipped: { type: boolean }
        isLocked: { type: boolean }
        createdAt: { type: string, format: date-time }
        syncVersion: { type: integer, format: int64 }
    EmailMessage:
      type: object
      x-go-type: model.EmailMessage
      required: [id, openHouseId, visitorId, recipient, status, dueAt, isHeld, openCount, syncVersion]
      properties:
        id: { type: string, format: uuid }
        openHouseId: { type: string, format: uuid }
        visitorId: { type: string, format: uuid }
        recipient: { type: string }
        subject: { type: string }
        providerId: { type: string }
        status: { type: string, enum: [queued, sent, delivered, opened, bounced, failed] }
        dueAt: { type: string, format: date-time }
        isHeld: { type: boolean, description: 'Queued, and waits for the agent to request it.' }
        openCount: { type: integer }
        sentAt: { type: string, format: date-time }
        deliveredAt: { type: string, format: date-time }
        firstOpenedAt: { type: string, format: date-time }
        clickedAt: { type: string, format: date-time }
        bouncedAt: { type: string, format: date-time }
        unsubscribedAt: { type: string, format: date-time }
        syncVersion: { type: integer, format: int64 }
    Suppression:
      type: object
      description: 'An address that the agent may no longer email.'
      x-go-type: model.Suppression
      required: [id, email, reason, createdAt, syncVersion]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        reason: { type: string, enum: [unsubscribed, bounced] }
        createdAt: { type: string, format: date-time }
        syncVersion: { type: integer, format: int64 }
    Tombstone:
      type: object
      x-go-type: model.Tombstone
      required: [id, collection, syncVersion]
      properties:
        id: { type: string, format: uuid }
        collection: { type: string, enum: [listings, photos, questionSets, emailTemplates, openHouses, visitors, emailMessages] }
        syncVersion: { type: integer, format: int64 }
    Receipt:
      type: object
      x-go-type: model.Receipt
      required: [id, productId, amount, purchasedAt, expiresAt]
      properties:
        id: { type: string }
        productId: { type: string }
        amount: { type: string }
        purchasedAt: { type: string, format: date-time }
        expiresAt: { type: string, format: date-time }
    ReceiptList:
      type: object
      required: [receipts]
      properties:
        receipts: { type: array, items: { $ref: '#/components/schemas/Receipt' } }
    SyncPage:
      type: object
      required: [cursor, epoch, hasMore, isReset, serverSettings, agent, listings, photos, questionSets, archivedQuestions, emailTemplates, openHouses, visitors, emailMessages, suppressions, tombstones]
      properties:
        cursor: { type: string }
        epoch: { type: string }
        hasMore: { type: boolean }
        isReset: { type: boolean, description: 'The cursor predates a database restore, and this page starts again from the beginning.' }
        serverSettings: { $ref: '#/components/schemas/ServerSettings' }
        agent: { $ref: '#/components/schemas/Agent' }
        listings: { type: array, items: { $ref: '#/components/schemas/Listing' } }
        photos: { type: array, items: { $ref: '#/components/schemas/Photo' } }
        questionSets: { type: array, items: { $ref: '#/components/schemas/QuestionSet' } }
        archivedQuestions: { type: array, items: { $ref: '#/components/schemas/ArchivedQuestion' } }
        emailTemplates: { type: array, items: { $ref: '#/components/schemas/EmailTemplate' } }
        openHouses: { type: array, items: { $ref: '#/components/schemas/OpenHouse' } }
        visitors: { type: array, items: { $ref: '#/components/schemas/Visitor' } }
        emailMessages: { type: array, items: { $ref: '#/components/schemas/EmailMessage' } }
        suppressions: { type: array, items: { $ref: '#/components/schemas/Suppression' } }
        tombstones: { type: array, items: { $ref: '#/components/schemas/Tombstone' } }
    Session:
      type: object
      required: [accessToken, refreshToken, agent]
      properties:
        accessToken: { type: string }
        refreshToken: { type: string }
        agent: { $ref: '#/components/schemas/Agent' }
    SignUpRequest:
      type: object
      required: [name, email, password]
      properties:
        name: { type: string, maxLength: 100, x-oapi-codegen-extra-tags: { validate: 'required,max=100' } }
        email: { type: string, maxLength: 254, x-oapi-codegen-extra-tags: { validate: 'required,max=254,mailbox', text: email } }
        password: { type: string, description: '8 characters to 72 bytes, and not a common password.', x-oapi-codegen-extra-tags: { validate: 'required', text: raw } }
    LoginRequest:
      type: object
      required: [email, password]
      properties:
        email: { type: string, maxLength: 254, x-oapi-codegen-extra-tags: { validate: 'required,max=254', text: email } }
        password: { type: string, x-oapi-codegen-extra-tags: { validate: 'required', text: raw } }
    RefreshRequest:
      type: object
      required: [refreshToken]
      properties:
        refreshToken: { type: string, maxLength: 200, x-oapi-codegen-extra-tags: { validate: 'required,max=200' } }
    EmailRequest:
      type: object
      required: [email]
      properties:
        email: { type: string, maxLength: 254, x-oapi-codegen-extra-tags: { validate: 'required,max=254,mailbox', text: email } }
    PasswordRequest:
      type: object
      required: [password]
      properties:
        password: { type: string, x-oapi-codegen-extra-tags: { validate: 'required', text: raw } }
    ProviderCode:
      type: object
      required: [code, codeVerifier]
      properties:
        code: { type: string, maxLength: 200, x-oapi-codegen-extra-tags: { validate: 'required,max=200' } }
        codeVerifier: { type: string, maxLength: 128, x-oapi-codegen-extra-tags: { validate: 'required,max=128' } }
    ReauthenticationRequest:
      type: object
      description: 'The password, or the one-time code of a linked provider with its verifier.'
      properties:
        password: { type: string, x-go-type-skip-optional-pointer: true, x-oapi-codegen-extra-tags: { text: raw } }
        code: { type: string, maxLength: 200, x-go-type-skip-optional-pointer: true, x-oapi-codegen-extra-tags: { validate: 'omitempty,max=200' } }
        codeVerifier: { type: string, maxLength: 128, x-go-type-skip-optional-pointer: true, x-oapi-codegen-extra-tags: { validate: 'omitempty,max=128' } }
    Reauthentication:
      type: object
      required: [reauthenticationToken]
      properties:
        reauthenticationToken: { type: string }
    PinResetRequest:
      type: object
      description: 'The password or the emailed code, with the new hash.'
      required: [kioskPinHash]
      properties:
        password: { type: string, x-go-type-skip-optional-pointer: true, x-oapi-codegen-extra-tags: { text: raw } }
        code: { type: string, maxLength: 20, x-go-type-skip-optional-pointer: true, x-oapi-codegen-extra-tags: { validate: 'omitempty,max=20' } }
        kioskPinHash: { type: string, maxLength: 200, x-oapi-codegen-extra-tags: { validate: 'required,max=200' } }
    AccountPatch:
      type: object
      description: '`null` or an empty string clears a nullable field.'
      properties:
        name: { type: string, maxLength: 100, x-oapi-codegen-extra-tags: { validate: 'omitnil,notblank,max=100' } }
        brokerage: { type: string, maxLength: 100, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitempty,max=100' } }
        phoneE164: { type: string, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitempty,phone' } }
        licenseNumber: { type: string, maxLength: 100, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitempty,max=100' } }
        officeAddress: { type: string, maxLength: 300, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitempty,max=300' } }
        replyToEmail: { type: string, maxLength: 254, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitempty,max=254,mailbox', text: email } }
        crmEmail: { type: string, maxLength: 254, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitempty,max=254,mailbox', text: email } }
        kioskPinHash: { type: string, maxLength: 200, x-oapi-codegen-extra-tags: { validate: 'omitnil,notblank,max=200' } }
    Purchase:
      type: object
      required: [productId, transactionId, purchaseToken]
      properties:
        productId: { type: string, maxLength: 100, x-oapi-codegen-extra-tags: { validate: 'required,max=100' } }
        transactionId: { type: string, maxLength: 200, x-oapi-codegen-extra-tags: { validate: 'required,max=200' } }
        purchaseToken: { type: string, maxLength: 100000, x-oapi-codegen-extra-tags: { validate: 'required,max=100000' } }
    ListingInput:
      type: object
      required: [address]
      properties:
        address: { type: string, maxLength: 300, x-oapi-codegen-extra-tags: { validate: 'required,max=300' } }
        price: { type: integer, format: int64, maximum: 1000000000000, minimum: 0, x-oapi-codegen-extra-tags: { validate: 'omitnil,min=0,max=1000000000000' } }
        beds: { type: number, format: double, maximum: 100, minimum: 0, x-oapi-codegen-extra-tags: { validate: 'omitnil,min=0,max=100' } }
        baths: { type: number, format: double, maximum: 100, minimum: 0, x-oapi-codegen-extra-tags: { validate: 'omitnil,min=0,max=100' } }
        areaSqft: { type: integer, maximum: 10000000, minimum: 0, x-oapi-codegen-extra-tags: { validate: 'omitnil,min=0,max=10000000' } }
        description: { type: string, maxLength: 10000, x-go-type-skip-optional-pointer: true, x-oapi-codegen-extra-tags: { validate: 'omitempty,max=10000', text: multiline } }
        listedBy: { type: string, maxLength: 300, x-go-type-skip-optional-pointer: true, x-oapi-codegen-extra-tags: { validate: 'omitempty,max=300' } }
    ListingPatch:
      type: object
      properties:
        status: { type: string, enum: [active, pending, sold, off_market], x-go-type: string, x-oapi-codegen-extra-tags: { validate: 'omitnil,oneof=active pending sold off_market' } }
        pagePublished: { type: boolean }
        photoIds: { type: array, items: { type: string, format: uuid }, maxItems: 30, x-oapi-codegen-extra-tags: { validate: 'omitnil,max=30,unique' } }
        coverPhotoId: { type: string, format: uuid }
    QuestionSetInput:
      type: object
      required: [name, questions]
      properties:
        name: { type: string, maxLength: 100, x-oapi-codegen-extra-tags: { validate: 'required,max=100' } }
        questions: { type: array, items: { $ref: '#/components/schemas/Question' }, maxItems: 30, x-oapi-codegen-extra-tags: { validate: 'max=30,unique=ID,dive' } }
    EmailTemplateInput:
      type: object
      required: [subject, body]
      properties:
        name: { type: string, maxLength: 100, x-go-type-skip-optional-pointer: true, x-oapi-codegen-extra-tags: { validate: 'omitempty,max=100' } }
        subject: { type: string, maxLength: 300, x-oapi-codegen-extra-tags: { validate: 'required,max=300' } }
        body: { type: string, maxLength: 10000, x-oapi-codegen-extra-tags: { validate: 'required,max=10000', text: multiline } }
    OpenHouseInput:
      type: object
      required: [listingId, startsAt, endsAt, timeZone, sendDelayHours]
      properties:
        listingId: { type: string, format: uuid, x-oapi-codegen-extra-tags: { validate: 'required' } }
        startsAt: { type: string, format: date-time, x-oapi-codegen-extra-tags: { validate: 'required,timestamp' } }
        endsAt: { type: string, format: date-time, x-oapi-codegen-extra-tags: { validate: 'required,timestamp,gtfield=StartsAt' } }
        timeZone: { type: string, description: 'An IANA name.', x-oapi-codegen-extra-tags: { validate: 'required,timezone' } }
        sendDelayHours: { type: integer, maximum: 72, minimum: 0, x-oapi-codegen-extra-tags: { validate: 'min=0,max=72' } }
        questionSetId: { type: string, format: uuid }
        templateId: { type: string, format: uuid }
        notice: { type: string, maxLength: 2000, x-go-type-skip-optional-pointer: true, x-oapi-codegen-extra-tags: { validate: 'omitempty,max=2000', text: multiline } }
        phoneCountry: { type: string, x-go-type-skip-optional-pointer: true, description: 'The default country of the web form.', x-oapi-codegen-extra-tags: { validate: 'omitempty,len=2,alpha,uppercase' } }
        skipsRepresentedVisitors: { type: boolean, x-go-type-skip-optional-pointer: true, description: 'No follow-up for visitors who said that they have an agent.' }
    OpenHousePatch:
      type: object
      required: [isFollowUpCancelled]
      properties:
        isFollowUpCancelled: { type: boolean }
    Occurrence:
      type: object
      required: [occurredAt]
      properties:
        occurredAt: { type: string, format: date-time, description: 'When the agent tapped. A future time is clamped.', x-oapi-codegen-extra-tags: { validate: 'required,timestamp' } }
    ReportInput:
      type: object
      properties:
        comment: { type: string, maxLength: 10000, x-go-type-skip-optional-pointer: true, x-oapi-codegen-extra-tags: { validate: 'omitempty,max=10000', text: multiline } }
        questionIds: { type: array, items: { type: string, format: uuid }, maxItems: 30, x-go-type-skip-optional-pointer: true, description: 'The choice questions to chart.', x-oapi-codegen-extra-tags: { validate: 'omitempty,max=30' } }
    VisitorInput:
      type: object
      required: [openHouseId, firstName, lastName, answers, consent, createdAt]
      properties:
        openHouseId: { type: string, format: uuid, x-oapi-codegen-extra-tags: { validate: 'required' } }
        firstName: { type: string, maxLength: 100, x-oapi-codegen-extra-tags: { validate: 'required,max=100' } }
        lastName: { type: string, maxLength: 100, x-oapi-codegen-extra-tags: { validate: 'max=100' } }
        email: { type: string, maxLength: 254, x-go-type-skip-optional-pointer: true, x-oapi-codegen-extra-tags: { validate: 'omitempty,max=254,mailbox', text: email } }
        phoneE164: { type: string, x-go-type-skip-optional-pointer: true, x-oapi-codegen-extra-tags: { validate: 'omitempty,phone' } }
        answers: { $ref: '#/components/schemas/Answers' }
        consent: { type: boolean }
        consentText: { type: string, maxLength: 2000, x-go-type-skip-optional-pointer: true, x-oapi-codegen-extra-tags: { validate: 'omitempty,max=2000' } }
        noticeText: { type: string, maxLength: 2000, x-go-type-skip-optional-pointer: true, x-oapi-codegen-extra-tags: { validate: 'omitempty,max=2000', text: multiline } }
        source: { type: string, enum: [kiosk, qr, manual], x-go-type-skip-optional-pointer: true, x-go-type: string, description: '`kiosk` when omitted. Consent of a `manual` visitor is stored as given in person.', x-oapi-codegen-extra-tags: { validate: 'omitempty,oneof=kiosk qr manual' } }
        isRestored: { type: boolean, x-go-type-skip-optional-pointer: true, description: 'A re-upload after a database restore. It starts no CRM delivery.' }
        createdAt: { type: string, format: date-time, x-oapi-codegen-extra-tags: { validate: 'required,timestamp' } }
    VisitorPatch:
      type: object
      description: '`null` clears a nullable field.'
      properties:
        rating: { type: integer, maximum: 5, minimum: 1, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitempty,min=1,max=5' } }
        notes: { type: string, maxLength: 10000, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitempty,max=10000', text: multiline } }
        firstName: { type: string, maxLength: 100, x-oapi-codegen-extra-tags: { validate: 'omitnil,notblank,max=100' } }
        lastName: { type: string, maxLength: 100, x-oapi-codegen-extra-tags: { validate: 'omitnil,notblank,max=100' } }
        email: { type: string, maxLength: 254, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitempty,max=254,mailbox', text: email } }
        phoneE164: { type: string, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitempty,phone' } }
        consent: { type: boolean, description: 'A change to true is stored as consent given in person.' }
        openHouseId: { type: string, format: uuid }
        isFollowUpSkipped: { type: boolean }
