# Builds the app and both extensions with Apple's SDK, unsigned. This workflow has not yet been run.
name: iOS build

on:
  push:
    branches: [main]
  pull_request:
  workflow_dispatch:

permissions:
  contents: read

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
      - run: bundle exec pod install
        working-directory: ios
      - name: Build
        run: >-
          xcodebuild build -workspace ios/PhysicalBlocker.xcworkspace -scheme PhysicalBlocker -configuration Release
          -destination generic/platform=iOS -derivedDataPath "$RUNNER_TEMP/build" CODE_SIGNING_ALLOWED=NO
      - name: Check that the bundle and both extensions are in the app
        run: |
          cd "$RUNNER_TEMP/build/Build/Products/Release-iphoneos/PhysicalBlocker.app"
          ls main.jsbundle PlugIns/BlockerMonitor.appex/BlockerMonitor PlugIns/BlockerShield.appex/BlockerShield
      - run: npm run test:swift
