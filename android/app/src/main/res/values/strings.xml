<resources>
    <string name="app_name">Tieout</string>
</resources>
