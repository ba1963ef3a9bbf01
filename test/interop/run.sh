#!/bin/sh
# wfserver listens on every interface and has no option to bind, so the tests run in a network
# namespace of their own that has only a loopback interface.
exec unshare --map-root-user --net sh -c 'ip link set lo up && exec "$@"' sh \
  jest --config test/interop/jest.config.js --runInBand "$@"
