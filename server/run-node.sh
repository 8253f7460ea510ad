#!/bin/sh
# Runs a TypeScript entry point with the server's memory settings. By default every thread gets its
# own glibc arena and a large V8 young generation, and neither returns freed memory to the system.
export MALLOC_ARENA_MAX=2 MALLOC_MMAP_THRESHOLD_=131072
exec node --max-semi-space-size=16 --import tsx "$@"
