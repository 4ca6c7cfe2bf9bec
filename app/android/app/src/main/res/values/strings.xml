<resources>
    <string name="app_name">Ropeline</string>
</resources>
