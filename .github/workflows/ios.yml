# Builds the app and both extensions with Apple's SDK, unsigned, and runs the tests. This workflow has not yet been run.
name: iOS build and tests

on:
  push:
    branches: [main]
  pull_request:
  workflow_dispatch:

permissions:
  contents: read

concurrency:
  group: ${{ github.workflow }}-${{ github.ref }}
  cancel-in-progress: true

defaults:
  run:
    # Naming the shell turns on pipefail, so that `tee` cannot hide a failed build.
    shell: bash

jobs:
  build:
    runs-on: macos-latest
    timeout-minutes: 90
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version: 24
          cache: npm
      - uses: ruby/setup-ruby@v1
        with:
          ruby-version: '3.3'
          bundler-cache: true
      - run: npm ci
      - name: Install pods
        run: bundle exec pod install 2>&1 | tee "$RUNNER_TEMP/pods.log"
        working-directory: ios
      - name: Build
        run: >-
          xcodebuild build -workspace ios/PhysicalBlocker.xcworkspace -scheme PhysicalBlocker -configuration Release
          -destination generic/platform=iOS -derivedDataPath "$RUNNER_TEMP/build" CODE_SIGNING_ALLOWED=NO
          2>&1 | tee "$RUNNER_TEMP/xcodebuild.log"
      - name: Check that the bundle and both extensions are in the app
        run: |
          cd "$RUNNER_TEMP/build/Build/Products/Release-iphoneos/PhysicalBlocker.app"
          ls main.jsbundle PlugIns/BlockerMonitor.appex/BlockerMonitor PlugIns/BlockerShield.appex/BlockerShield
      - name: Keep the build log
        if: ${{ !cancelled() }}
        uses: actions/upload-artifact@v4
        with:
          name: build-log
          path: ${{ runner.temp }}/*.log
      - run: npm run test:swift
        if: ${{ !cancelled() }}

  test:
    runs-on: ubuntu-latest
    timeout-minutes: 60
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version: 24
          cache: npm
      - run: npm ci
      - run: npm run lint
      - run: npm test
      - run: npm run test:layout
      - run: npm run test:e2e
      - run: npm run bundle:ios
      - name: Keep the pictures of failed browser tests
        if: ${{ failure() }}
        uses: actions/upload-artifact@v4
        with:
          name: browser-failures
          path: test-results/runs
          if-no-files-found: ignore
