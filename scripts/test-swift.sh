#!/usr/bin/env bash
# Tests the Swift package, parses the Swift files that need Apple's SDK, and lints them all. Arguments go to
# `swift test`, for example `--filter AccessTests`.
set -euo pipefail
cd "$(dirname "$0")/.."
source scripts/setup-swift.sh

if command -v swift >/dev/null; then
	run() { "$@"; }
elif has_swift_root; then
	run() { in_swift_root "$PWD" "$@"; }
else
	echo 'No Swift toolchain. Put one on PATH, or run: bash scripts/setup-swift.sh' >&2
	exit 1
fi

node scripts/conformance/write.mjs ios/Enforcer/.build/conformance
run swift test --package-path ios/Enforcer "$@"

folders=(ios/PhysicalBlocker ios/Shared ios/BlockerMonitor ios/BlockerShield)
find "${folders[@]}" -name '*.swift' | while read -r file; do
	run swiftc -parse -parse-as-library "$file"
done
run swift format lint --strict --recursive "${folders[@]}" ios/Enforcer/{Package.swift,Sources,Tests}
echo 'Swift: tests, parsing and lint passed.'
