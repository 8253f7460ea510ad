# Untested: this file has not been run. See docs/deployment.md.
services:
  postgres:
    image: postgres:15
    restart: unless-stopped
    environment:
      POSTGRES_USER: katori
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env, using letters and digits}
    healthcheck:
      test: [CMD, pg_isready, --host=127.0.0.1, --username=katori]
      interval: 5s
    volumes:
      - database:/var/lib/postgresql/data

  api:
    build: .
    restart: unless-stopped
    stop_grace_period: 30s
    depends_on:
      postgres:
        condition: service_healthy
    environment:
      DATABASE_URL: postgres://katori:${POSTGRES_PASSWORD}@postgres:5432/katori
      SMTP_URL: ${SMTP_URL:-}
      MAIL_FROM: ${MAIL_FROM:-}
      # A proxy on the host reaches the container from the network's gateway.
      TRUSTED_PROXIES: 172.30.0.1
    ports:
      - 127.0.0.1:3000:3000
    volumes:
      - models:/data/models
      - photos:/data/photos

networks:
  default:
    ipam:
      config:
        - subnet: 172.30.0.0/24
          gateway: 172.30.0.1

volumes:
  database:
  models:
  photos:
