<resources>
    <string name="app_name">Preboard</string>
</resources>
