<resources>
    <string name="app_name">Reedwell</string>
</resources>
