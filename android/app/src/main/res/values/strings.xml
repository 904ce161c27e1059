<resources>
    <string name="app_name">Bariatric Tracker</string>
</resources>
