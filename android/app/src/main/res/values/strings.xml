<resources>
    <string name="app_name">Chicory</string>
</resources>
