@rem Runs the Gradle wrapper that ships with React Native, so that no wrapper jar is committed.
@setlocal
@cd /d "%~dp0"
@call ..\..\node_modules\@react-native\gradle-plugin\gradlew.bat %*
