<resources>
    <string name="app_name">Athlete Monitor</string>
</resources>
