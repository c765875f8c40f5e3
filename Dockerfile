# Not run: no Docker engine was at hand. The same steps are tested outside a container.
FROM node:20-bookworm AS build
WORKDIR /source
COPY . .
RUN npm run setup && npm pack --pack-destination /

FROM node:20-bookworm-slim
COPY --from=build /neighborhood-marketplace-*.tgz /tmp/
RUN ONNXRUNTIME_NODE_INSTALL=skip npm install --global /tmp/*.tgz \
  && rm /tmp/*.tgz && npm cache clean --force \
  && install -d -o node /data /models
USER node
ENV HOST=0.0.0.0 DATA_DIR=/data MODEL_DIR=/models
VOLUME ["/data", "/models"]
EXPOSE 3000
ENTRYPOINT ["neighborhood-marketplace"]
CMD ["serve"]
