#!/usr/bin/env bash
# Compiles the Kotlin core package, which imports nothing from Android, and runs its JUnit tests.
# Needs kotlinc and java on PATH. GSON_JAR, JUNIT_JAR and HAMCREST_JAR override Debian's locations.
set -euo pipefail
cd "$(dirname "$0")/.."

jar_paths=(
  "${GSON_JAR:-/usr/share/java/gson.jar}"
  "${JUNIT_JAR:-/usr/share/java/junit4.jar}"
  "${HAMCREST_JAR:-/usr/share/java/hamcrest-core.jar}"
)
for command_name in kotlinc java; do
  command -v "$command_name" >/dev/null || { echo "$command_name is not on PATH" >&2; exit 1; }
done
for jar_path in "${jar_paths[@]}"; do
  [[ -f $jar_path ]] || { echo "$jar_path does not exist; set GSON_JAR, JUNIT_JAR and HAMCREST_JAR" >&2; exit 1; }
done

source_directory=modules/privacy-overlay/android/src
library_classpath=$(IFS=:; echo "${jar_paths[*]}")
output_directory=$(mktemp -d)
trap 'rm -rf "$output_directory"' EXIT

npx tsx modules/privacy-overlay/contract/writeContractSamples.ts

# The language and API versions are those of React Native's Gradle build.
kotlinc -language-version 2.1 -api-version 2.1 -include-runtime \
  -classpath "$library_classpath" -d "$output_directory/tests.jar" \
  "$source_directory/main/java/app/privacyfilter/overlay/core" "$source_directory/test/java"

test_classes=$(cd "$source_directory/test/java" && find app -name '*Test.kt' | sed 's/\.kt$//' | tr / . | sort)
# shellcheck disable=SC2086 # Each class name is one argument.
java -classpath "$output_directory/tests.jar:$source_directory/test/resources:$library_classpath" \
  org.junit.runner.JUnitCore $test_classes
