#!/usr/bin/env bash
# Checks the native code as far as is possible without Xcode and the Android SDK.
set -euo pipefail
cd "$(dirname "$0")/.."
: "${CONDA_PREFIX:?is not set; activate the environment that docs/release.md describes}"

build_directory=cpp/build
generated_directory=$build_directory/generated

mkdir -p $generated_directory
node node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js \
  $generated_directory/schema.json src/specs
node node_modules/react-native/scripts/generate-specs-cli.js --platform ios --libraryType modules \
  --libraryName LaminaSpecs --schemaPath $generated_directory/schema.json \
  --outputDir $generated_directory

cmake -S cpp -B $build_directory -G Ninja -DCMAKE_PREFIX_PATH="$CONDA_PREFIX"
cmake --build $build_directory
LSAN_OPTIONS=suppressions=cpp/tests/leak-suppressions.txt $build_directory/core_tests --gtest_brief=1

ktlint --relative "android/app/src/**/*.kt"
node scripts/check-swift-syntax.mjs
node scripts/check-xcode-project.mjs
