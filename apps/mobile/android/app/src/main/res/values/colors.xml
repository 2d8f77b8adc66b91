<resources>
    <color name="bootsplash_background">#000000</color>
    <!-- The cursor and the date picker, where white text must stay readable. -->
    <color name="accent">#2E7D32</color>
</resources>
