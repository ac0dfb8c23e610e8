<resources>
    <string name="app_name">Exam Results</string>
</resources>
