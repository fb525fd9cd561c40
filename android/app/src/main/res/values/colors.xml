<resources>
    <color name="brand">#004AC6</color>
    <color name="page">#F8FAFC</color>
</resources>
