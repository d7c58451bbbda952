<resources>
    <string name="app_name">Loomplan</string>
</resources>
