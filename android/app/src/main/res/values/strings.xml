<resources>
    <string name="app_name">BariatricTracker</string>
</resources>
