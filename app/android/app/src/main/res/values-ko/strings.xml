<resources>
    <string name="app_name">학교 알림장</string>
</resources>
