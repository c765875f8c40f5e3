# Not run: no Docker engine was at hand.
# Two servers on one database, for deploy/nginx.conf to share requests between ports 3001 and 3002.
# On one host they can share a volume of files. Across hosts, set S3_URL.
x-server: &server
  build: .
  restart: unless-stopped
  depends_on:
    database: { condition: service_healthy }
  environment:
    PUBLIC_URL: ${PUBLIC_URL:?Set PUBLIC_URL}
    DATABASE_URL: postgres://market:${DATABASE_PASSWORD:?Set DATABASE_PASSWORD}@database/market
    TRUST_PROXY: uniquelocal
  volumes: ['files:/data', 'models:/models']

services:
  first:
    <<: *server
    ports: ['127.0.0.1:3001:3000']
  second:
    <<: *server
    ports: ['127.0.0.1:3002:3000']
  database:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: market
      POSTGRES_PASSWORD: ${DATABASE_PASSWORD}
    healthcheck:
      test: ['CMD', 'pg_isready', '-U', 'market']
      interval: 5s
    volumes: ['database:/var/lib/postgresql/data']

volumes:
  database:
  files:
  models:
