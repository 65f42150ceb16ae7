# Not built or run by this project's checks. Settings go in a file named .env; see docs/server.md.
services:
  notebook:
    build: .
    restart: unless-stopped
    env_file: .env
    environment:
      DATABASE_URL: postgres://notebook:${POSTGRES_PASSWORD}@database/notebook
    ports:
      # For a proxy on this machine, which adds TLS.
      - 127.0.0.1:3000:3000
    volumes:
      - files:/data
    depends_on:
      database:
        condition: service_healthy

  database:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: notebook
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set it in .env, in letters and digits}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username notebook
      interval: 5s
      retries: 12

volumes:
  files:
  database:
