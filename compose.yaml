# Two server processes on one PostgreSQL, behind Caddy. Untested: it has not been run under Docker.
# Put DOMAIN, POSTGRES_PASSWORD and SMTP_URL in a .env file beside this one.
services:
  caddy:
    image: caddy:2
    restart: unless-stopped
    ports: ['80:80', '443:443']
    environment:
      DOMAIN: ${DOMAIN:?}
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data
    depends_on: [server-1, server-2]

  server-1: &server
    build: .
    restart: unless-stopped
    environment:
      PUBLIC_URL: https://${DOMAIN:?}
      # The password stays out of the address, where a / or a # in it would be misread.
      DATABASE_URL: postgres://race_entry@postgres/race_entry
      PGPASSWORD: ${POSTGRES_PASSWORD:?}
      SMTP_URL: ${SMTP_URL:?}
      MAIL_FROM: ${MAIL_FROM:-}
      PORTAL_SECRET: ${PORTAL_SECRET:-}
      ARTICLE_FEED_URL: ${ARTICLE_FEED_URL:-}
      APPLE_TEAM_ID: ${APPLE_TEAM_ID:-}
      ANDROID_FINGERPRINTS: ${ANDROID_FINGERPRINTS:-}
      TRUST_PROXY: 'true'
    depends_on:
      postgres: { condition: service_healthy }

  server-2: *server

  postgres:
    image: postgres:15
    restart: unless-stopped
    environment:
      POSTGRES_USER: race_entry
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready -h 127.0.0.1 -U race_entry
      interval: 2s
      retries: 30

volumes:
  certificates:
  database:
