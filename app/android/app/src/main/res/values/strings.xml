<resources>
    <string name="app_name">Katori</string>
</resources>
