<resources>
    <string name="app_name">School Notice Board</string>
</resources>
