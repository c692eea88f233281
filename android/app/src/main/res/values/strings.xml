<resources>
    <string name="app_name">Quakeglass</string>
</resources>
