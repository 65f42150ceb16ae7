# Not built or run by this project's checks. See docs/server.md.

# The full image has the compiler that SQLite's module needs where no binary can be fetched.
FROM node:22-bookworm AS build
WORKDIR /source
COPY . .
RUN npm ci && npm pack && npm install --global --prefix /opt/notebook ./bible-study-notebook-*.tgz

FROM node:22-bookworm-slim
COPY --from=build /opt/notebook /opt/notebook
ENV PATH=/opt/notebook/bin:$PATH NODE_ENV=production HOST=0.0.0.0 PORT=3000 DATA_DIR=/data
RUN install -d -o node -g node -m 700 /data
USER node
VOLUME /data
EXPOSE 3000
HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/api/health`).then((reply) => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["bible-study-notebook"]
