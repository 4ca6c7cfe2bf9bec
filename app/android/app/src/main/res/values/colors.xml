<resources>
    <color name="accent">#FF8A3C</color>
    <color name="accent_text">#B84A00</color>
</resources>
