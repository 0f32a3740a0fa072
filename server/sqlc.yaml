version: '2'
sql:
  - engine: postgresql
    schema: internal/database/migrations
    queries: internal/database/queries
    gen:
      go:
        package: database
        out: internal/database
        sql_package: pgx/v5
        output_db_file_name: db.gen.go
        output_models_file_name: models.gen.go
        output_files_suffix: .gen.go
        emit_empty_slices: true
        emit_pointers_for_null_types: true
        initialisms: [id, url]
        overrides:
          - db_type: uuid
            go_type: github.com/google/uuid.UUID
          - db_type: uuid
            nullable: true
            go_type: { import: github.com/google/uuid, type: UUID, pointer: true }
          - db_type: timestamptz
            go_type: time.Time
          - db_type: timestamptz
            nullable: true
            go_type: { import: time, type: Time, pointer: true }
          - column: accounts.language
            go_type: roundmate/server/internal/domain.Language
          - column: device_tokens.platform
            go_type: roundmate/server/internal/domain.DevicePlatform
          - column: profiles.kind
            go_type: roundmate/server/internal/domain.ProfileKind
          - column: profiles.status
            go_type: roundmate/server/internal/domain.ProfileStatus
          - column: startup_details.stage
            go_type: roundmate/server/internal/domain.Stage
          - column: swipes.decision
            go_type: roundmate/server/internal/domain.SwipeDecision
          - column: reports.reason
            go_type: roundmate/server/internal/domain.ReportReason
          - column: mail_codes.purpose
            go_type: roundmate/server/internal/domain.MailCodePurpose
          - column: outbox.kind
            go_type: roundmate/server/internal/domain.JobKind
          - column: profiles.industries
            go_type:
              import: roundmate/server/internal/domain
              type: Industry
              slice: true
          - column: profiles.cooperation_models
            go_type:
              import: roundmate/server/internal/domain
              type: CooperationModel
              slice: true
          - column: investor_details.stages
            go_type:
              import: roundmate/server/internal/domain
              type: Stage
              slice: true
          - column: filters.industries
            go_type: { import: roundmate/server/internal/domain, type: Industry, slice: true }
          - column: filters.stages
            go_type: { import: roundmate/server/internal/domain, type: Stage, slice: true }
          - column: filters.radius_km
            go_type: { import: roundmate/server/internal/domain, type: RadiusKm, pointer: true }
          - column: filters.cooperation_model
            go_type:
              import: roundmate/server/internal/domain
              type: CooperationModel
              pointer: true
          - column: profile_pairs.distance_km
            go_type: { type: int, pointer: true }
          - column: profile_pairs.shared_communities
            go_type: { import: roundmate/server/internal/domain, type: Community, slice: true }
