<resources>
    <string name="app_name">Hadir</string>
</resources>
